class JobError(Exception):
    """Ends the job as failed. The app words `code`, and shows `detail` below it."""

    def __init__(self, code: str, detail: str = "") -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
