from reachdeck_hub.errors import HubError


class FileChangedError(HubError):
    code = "file_changed"
    status_code = 412
    message = "The file changed after the download began"


class RangeNotSatisfiableError(HubError):
    code = "range_not_satisfiable"
    status_code = 416
    message = "The range starts past the end of the file"
