# Generated from server/openapi.json by `npm run generate`.

from __future__ import annotations

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field
from typing_extensions import TypeAliasType

from reachdeck_desktop.connection.wire_model import WireModel


class Account(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    email: Annotated[str, Field(title="Email")]
    email_confirmed: Annotated[bool, Field(alias="emailConfirmed", title="Emailconfirmed")]
    has_password: Annotated[bool, Field(alias="hasPassword", title="Haspassword")]
    created_at: Annotated[AwareDatetime, Field(alias="createdAt", title="Createdat")]


Diff = TypeAliasType("Diff", Annotated[str, Field(max_length=80000, title="Diff")])


DurationMs = TypeAliasType(
    "DurationMs", Annotated[int, Field(ge=0, lt=2147483648, title="Durationms")]
)


ImageRef = TypeAliasType(
    "ImageRef",
    Annotated[
        str, Field(description="The screenshot's hub path.", max_length=200, title="Imageref")
    ],
)


ImageAspectRatio = TypeAliasType(
    "ImageAspectRatio", Annotated[float, Field(ge=0.01, le=100.0, title="Imageaspectratio")]
)


class Bookmark(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    title: Annotated[str, Field(title="Title")]
    url: Annotated[str, Field(title="Url")]
    folder: Annotated[str | None, Field(title="Folder")]
    imported_at: Annotated[AwareDatetime, Field(alias="importedAt", title="Importedat")]


class BookmarkFolder(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    path: Annotated[str, Field(title="Path")]
    name: Annotated[str, Field(title="Name")]


class BookmarkFolderPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[BookmarkFolder], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class BookmarkImportResult(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    added_count: Annotated[int, Field(alias="addedCount", title="Addedcount")]
    skipped_count: Annotated[int, Field(alias="skippedCount", title="Skippedcount")]


Folder = TypeAliasType("Folder", Annotated[str, Field(max_length=5242880, title="Folder")])


class BookmarkInput(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    url: Annotated[str, Field(max_length=8192, title="Url")]
    title: Annotated[str, Field(max_length=5242880, title="Title")] = ""
    folder: Annotated[Folder | None, Field(title="Folder")] = None


class BookmarkPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[Bookmark], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class BrowserTab(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    url: Annotated[str, Field(title="Url")]
    title: Annotated[str, Field(title="Title")]
    order: Annotated[int, Field(title="Order")]
    updated_at: Annotated[AwareDatetime, Field(alias="updatedAt", title="Updatedat")]


class BrowserTabPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[BrowserTab], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class CodeRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]


Password = TypeAliasType(
    "Password", Annotated[str, Field(max_length=256, min_length=1, title="Password")]
)


DeviceName = TypeAliasType(
    "DeviceName", Annotated[str, Field(max_length=40, min_length=1, title="Devicename")]
)


class CodeVerification(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]
    code: Annotated[str, Field(pattern="^[0-9]{6}$", title="Code")]
    password: Annotated[Password | None, Field(title="Password")] = None
    discard_password: Annotated[bool, Field(alias="discardPassword", title="Discardpassword")] = (
        False
    )
    device_name: Annotated[DeviceName | None, Field(alias="deviceName", title="Devicename")] = None


class DeviceRemoval(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]


class DeviceRename(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    name: Annotated[str, Field(max_length=40, min_length=1, title="Name")]


class EmailConfirmation(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    code: Annotated[str, Field(pattern="^[0-9]{6}$", title="Code")]


class Empty(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )


class ErrorBody(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    code: Annotated[str, Field(max_length=100, title="Code")]
    message: Annotated[str, Field(max_length=4000, title="Message")]


class FileBreadcrumb(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    name: Annotated[str, Field(max_length=1024, min_length=1, title="Name")]
    path: Annotated[str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Path")]


class FileChunk(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    data: Annotated[
        bytes,
        Field(
            description="Shorter than `length` only at the end of the file.",
            max_length=1048576,
            title="Data",
        ),
    ]


class FileDownloadProgress(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    download_id: Annotated[UUID, Field(alias="downloadId", title="Downloadid")]
    offset: Annotated[
        int,
        Field(
            description="Every byte before it has been received.",
            ge=0,
            le=9007199254740991,
            title="Offset",
        ),
    ]


FreeSize = TypeAliasType(
    "FreeSize",
    Annotated[
        int, Field(description="Set for volumes only.", ge=0, le=9007199254740991, title="Freesize")
    ],
)


class FileEntry(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    path: Annotated[str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Path")]
    name: Annotated[str, Field(max_length=1024, min_length=1, title="Name")]
    is_dir: Annotated[bool, Field(alias="isDir", title="Isdir")]
    size: Annotated[
        int,
        Field(
            description="For a volume its capacity, for other directories 0.",
            ge=0,
            le=9007199254740991,
            title="Size",
        ),
    ]
    modified_at: Annotated[AwareDatetime | None, Field(alias="modifiedAt", title="Modifiedat")]
    mime: Annotated[str, Field(max_length=255, title="Mime")]
    is_link: Annotated[bool, Field(alias="isLink", title="Islink")] = False
    is_broken: Annotated[
        bool,
        Field(
            alias="isBroken",
            description="A link without a target, or a lost grant.",
            title="Isbroken",
        ),
    ] = False
    is_special: Annotated[
        bool,
        Field(
            alias="isSpecial",
            description="A FIFO, socket or device, which can't be read.",
            title="Isspecial",
        ),
    ] = False
    root_kind: Annotated[
        Literal[
            "home",
            "desktop",
            "documents",
            "downloads",
            "pictures",
            "music",
            "videos",
            "volume",
            "appDirectory",
            "sharedDirectory",
        ]
        | None,
        Field(alias="rootKind", description="Set in the list of roots only.", title="Rootkind"),
    ] = None
    free_size: Annotated[
        FreeSize | None,
        Field(alias="freeSize", description="Set for volumes only.", title="Freesize"),
    ] = None


Path = TypeAliasType(
    "Path",
    Annotated[
        str,
        Field(
            description="Omitted to list the device's roots.",
            max_length=8192,
            min_length=1,
            pattern="^[^\\x00]*$",
            title="Path",
        ),
    ],
)


BasePath = TypeAliasType(
    "BasePath",
    Annotated[
        str,
        Field(
            description="Where a relative `path` starts.",
            max_length=8192,
            min_length=1,
            pattern="^[^\\x00]*$",
            title="Basepath",
        ),
    ],
)


Cursor = TypeAliasType(
    "Cursor", Annotated[str, Field(max_length=4096, min_length=1, title="Cursor")]
)


NextCursor = TypeAliasType(
    "NextCursor", Annotated[str, Field(max_length=4096, min_length=1, title="Nextcursor")]
)


class FilePage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    entry: Annotated[FileEntry | None, Field(description="What `path` names. A file has no items.")]
    breadcrumbs: Annotated[
        list[FileBreadcrumb],
        Field(
            description="The directories from a root down to `entry`'s directory.",
            max_length=2048,
            title="Breadcrumbs",
        ),
    ]
    items: Annotated[
        list[FileEntry], Field(description="Directories first.", max_length=1000, title="Items")
    ]
    next_cursor: Annotated[NextCursor | None, Field(alias="nextCursor", title="Nextcursor")]
    total_count: Annotated[int, Field(alias="totalCount", ge=0, title="Totalcount")]


Version = TypeAliasType(
    "Version",
    Annotated[
        str,
        Field(
            description="Another version is `file_changed`.",
            max_length=128,
            min_length=1,
            title="Version",
        ),
    ],
)


class FileStatus(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    entry: FileEntry
    version: Annotated[
        str,
        Field(
            description="Changes whenever the content may have changed.",
            max_length=128,
            min_length=1,
            title="Version",
        ),
    ]


class FileUploadStatus(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    offset: Annotated[
        int,
        Field(
            description="How many bytes the host has stored.",
            ge=0,
            le=9007199254740991,
            title="Offset",
        ),
    ]


class FilesProgressContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileDownloadProgress
    result: Empty


class HandoffReport(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    report_id: Annotated[UUID, Field(alias="reportId", title="Reportid")]
    kind: Annotated[Literal["url", "file", "terminal", "job"], Field(title="HandoffKind")]
    ref: Annotated[str, Field(max_length=8192, title="Ref")]
    title: Annotated[str, Field(max_length=5242880, title="Title")] = ""
    device_id: Annotated[UUID | None, Field(alias="deviceId", title="Deviceid")] = None


class Handshake(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    token: Annotated[str, Field(max_length=2000, title="Token")]
    protocol_version: Annotated[
        int, Field(alias="protocolVersion", ge=1, title="Protocolversion")
    ] = 1


class Health(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    version: Annotated[str, Field(title="Version")]
    protocol_version: Annotated[int, Field(alias="protocolVersion", title="Protocolversion")]
    signup_enabled: Annotated[bool, Field(alias="signupEnabled", title="Signupenabled")]
    codes_enabled: Annotated[bool, Field(alias="codesEnabled", title="Codesenabled")]


class HistoryItem(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    url: Annotated[str, Field(title="Url")]
    title: Annotated[str, Field(title="Title")]
    visited_at: Annotated[AwareDatetime, Field(alias="visitedAt", title="Visitedat")]


class HistoryPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[HistoryItem], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class HistoryVisit(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    url: Annotated[str, Field(max_length=8192, title="Url")]
    title: Annotated[str, Field(max_length=5242880, title="Title")] = ""
    visited_at: Annotated[AwareDatetime, Field(alias="visitedAt", title="Visitedat")]


Code = TypeAliasType("Code", Annotated[str, Field(pattern="^[0-9]{6}$", title="Code")])


class IdentityProof(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    password: Annotated[Password | None, Field(title="Password")] = None
    code: Annotated[Code | None, Field(title="Code")] = None


class ImportedLink(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    url: Annotated[str, Field(max_length=5242880, title="Url")]
    title: Annotated[str, Field(max_length=5242880, title="Title")] = ""
    folder: Annotated[Folder | None, Field(title="Folder")] = None


ModelName = TypeAliasType("ModelName", Annotated[str, Field(max_length=200, title="Modelname")])


class JobClaim(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]
    runner_id: Annotated[UUID, Field(alias="runnerId", title="Runnerid")]
    model_name: Annotated[ModelName | None, Field(alias="modelName", title="Modelname")]


class JobClickTarget(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    x: Annotated[float, Field(ge=0.0, le=1.0, title="X")]
    y: Annotated[float, Field(ge=0.0, le=1.0, title="Y")]


WorkDir = TypeAliasType(
    "WorkDir", Annotated[str, Field(max_length=4096, min_length=1, title="Workdir")]
)


class JobCreation(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    request_id: Annotated[
        UUID | None,
        Field(
            alias="requestId",
            description="Repeating it returns the job that it first created.",
            title="Requestid",
        ),
    ] = None
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    instruction: Annotated[str, Field(max_length=4000, min_length=1, title="Instruction")]
    work_dir: Annotated[WorkDir | None, Field(alias="workDir", title="Workdir")] = None


class JobFollowUp(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    text: Annotated[str, Field(max_length=4000, min_length=1, title="Text")]


class JobReference(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]


class JobRemoveContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobReference
    result: Empty


class JobReply(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    prompt_seq: Annotated[int, Field(alias="promptSeq", ge=1, le=500001, title="Promptseq")]
    decision: Annotated[Literal["allow", "allow_everything", "deny"], Field(title="JobDecision")]
    reason: Annotated[str, Field(max_length=4000, title="Reason")] = ""


Image = TypeAliasType("Image", Annotated[bytes, Field(max_length=2000000, title="Image")])


class JobSync(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    runner_id: Annotated[UUID, Field(alias="runnerId", title="Runnerid")]


class LoginRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]
    password: Annotated[str, Field(max_length=256, min_length=1, title="Password")]
    device_name: Annotated[DeviceName | None, Field(alias="deviceName", title="Devicename")] = None


class PasswordChange(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    password: Annotated[Password | None, Field(title="Password")] = None
    code: Annotated[Code | None, Field(title="Code")] = None
    new_password: Annotated[
        str, Field(alias="newPassword", max_length=256, min_length=8, title="Newpassword")
    ]


class RequestOrigin(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    name: Annotated[str, Field(title="Name")]
    kind: Annotated[Literal["computer", "phone"], Field(title="DeviceKind")]


class ScreenAck(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    sequence: Annotated[int, Field(ge=0, lt=9007199254740992, title="Sequence")]


class ScreenAckContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenAck
    result: Empty


class ScreenCapture(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    data: Annotated[bytes, Field(title="Data")]


class ScreenCaptureRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]


class ScreenClipboard(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    text: Annotated[str, Field(max_length=262144, title="Text")]


class ScreenClipboardRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]


class ScreenClipboardWrite(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    text: Annotated[str, Field(max_length=262144, title="Text")]


class ScreenDisplay(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[str, Field(max_length=128, min_length=1, title="Id")]
    name: Annotated[str, Field(max_length=256, title="Name")]
    width: Annotated[int, Field(ge=1, le=32768, title="Width")]
    height: Annotated[int, Field(ge=1, le=32768, title="Height")]
    is_primary: Annotated[bool, Field(alias="isPrimary", title="Isprimary")]


class ScreenDisplayList(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    displays: Annotated[list[ScreenDisplay], Field(max_length=32, title="Displays")]


class ScreenDisplaysContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenDisplayList
    result: Empty


class ScreenFailure(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    code: Annotated[str, Field(max_length=128, min_length=1, title="Code")]
    message: Annotated[str, Field(max_length=1000, title="Message")]


class ScreenFailureContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenFailure
    result: Empty


LatencyMs = TypeAliasType(
    "LatencyMs", Annotated[int, Field(ge=0, lt=9007199254740992, title="Latencyms")]
)


class ScreenImage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[int, Field(ge=0, lt=9007199254740992, title="Id")]
    x: Annotated[float, Field(title="X")]
    y: Annotated[float, Field(title="Y")]
    width: Annotated[float, Field(gt=0.0, le=65536.0, title="Width")]
    height: Annotated[float, Field(gt=0.0, le=65536.0, title="Height")]
    pixel_width: Annotated[int, Field(alias="pixelWidth", ge=1, le=32768, title="Pixelwidth")]
    pixel_height: Annotated[int, Field(alias="pixelHeight", ge=1, le=32768, title="Pixelheight")]
    byte_length: Annotated[int, Field(alias="byteLength", ge=1, title="Bytelength")]


ErrorCode = TypeAliasType(
    "ErrorCode", Annotated[str, Field(max_length=128, min_length=1, title="Errorcode")]
)


class ScreenInputAck(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    sequence: Annotated[int, Field(ge=0, lt=9007199254740992, title="Sequence")]
    error_code: Annotated[ErrorCode | None, Field(alias="errorCode", title="Errorcode")] = None
    is_pending: Annotated[bool, Field(alias="isPending", title="Ispending")] = False


class ScreenInputAckContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenInputAck
    result: Empty


ImageId = TypeAliasType("ImageId", Annotated[int, Field(ge=0, lt=9007199254740992)])


class ScreenMoveAction(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    type: Annotated[Literal["move"], Field(title="Type")]
    x: Annotated[float, Field(title="X")]
    y: Annotated[float, Field(title="Y")]


DisplayId = TypeAliasType(
    "DisplayId", Annotated[str, Field(max_length=128, min_length=1, title="Displayid")]
)


class ScreenOpened(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    displays: Annotated[list[ScreenDisplay], Field(max_length=32, title="Displays")]
    display_id: Annotated[
        str, Field(alias="displayId", max_length=128, min_length=1, title="Displayid")
    ]
    input_sequence: Annotated[
        int, Field(alias="inputSequence", ge=0, lt=9007199254740992, title="Inputsequence")
    ] = 0
    host_time_ms: Annotated[float | None, Field(alias="hostTimeMs", title="Hosttimems")] = None
    was_input_interrupted: Annotated[
        bool, Field(alias="wasInputInterrupted", title="Wasinputinterrupted")
    ] = False


class ScreenPointerPosition(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    x: Annotated[float, Field(title="X")]
    y: Annotated[float, Field(title="Y")]
    input_sequence: Annotated[
        int, Field(alias="inputSequence", ge=0, lt=9007199254740992, title="Inputsequence")
    ] = 0


class ScreenPointerPositionContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenPointerPosition
    result: Empty


class ScreenPointerShape(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    width: Annotated[int, Field(ge=1, le=32768, title="Width")]
    height: Annotated[int, Field(ge=1, le=32768, title="Height")]
    hotspot_x: Annotated[int, Field(alias="hotspotX", ge=0, lt=9007199254740992, title="Hotspotx")]
    hotspot_y: Annotated[int, Field(alias="hotspotY", ge=0, lt=9007199254740992, title="Hotspoty")]
    data: Annotated[bytes, Field(title="Data")]


class ScreenPointerShapeContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenPointerShape
    result: Empty


class ScreenRaiseWindow(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    window_id: Annotated[
        str, Field(alias="windowId", max_length=128, min_length=1, title="Windowid")
    ]


class ScreenReadClipboardContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenClipboardRequest
    result: ScreenClipboard


class ScreenRectangle(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    x: Annotated[float, Field(title="X")]
    y: Annotated[float, Field(title="Y")]
    width: Annotated[float, Field(gt=0.0, le=65536.0, title="Width")]
    height: Annotated[float, Field(gt=0.0, le=65536.0, title="Height")]


class ScreenRefresh(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]


class ScreenRefreshContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenRefresh
    result: Empty


class ScreenScrollAction(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    type: Annotated[Literal["scroll"], Field(title="Type")]
    x: Annotated[float, Field(title="X")]
    y: Annotated[float, Field(title="Y")]
    delta_x: Annotated[float, Field(alias="deltaX", ge=-10000.0, le=10000.0, title="Deltax")]
    delta_y: Annotated[float, Field(alias="deltaY", ge=-10000.0, le=10000.0, title="Deltay")]


class ScreenTextAction(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    type: Annotated[Literal["text"], Field(title="Type")]
    text: Annotated[str, Field(max_length=4096, title="Text")]
    delete_count: Annotated[int, Field(alias="deleteCount", ge=0, le=4096, title="Deletecount")] = 0


class ScreenViewport(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    pixel_width: Annotated[int, Field(alias="pixelWidth", ge=1, le=32768, title="Pixelwidth")]
    pixel_height: Annotated[int, Field(alias="pixelHeight", ge=1, le=32768, title="Pixelheight")]
    region: ScreenRectangle | None = None


class ScreenWindow(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[str, Field(max_length=128, min_length=1, title="Id")]
    title: Annotated[str, Field(max_length=256, title="Title")]
    application: Annotated[str, Field(max_length=256, title="Application")]
    display_id: Annotated[
        str, Field(alias="displayId", max_length=128, min_length=1, title="Displayid")
    ]
    bounds: ScreenRectangle
    is_minimized: Annotated[bool, Field(alias="isMinimized", title="Isminimized")]


class ScreenWindowList(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    windows: Annotated[list[ScreenWindow], Field(max_length=256, title="Windows")]


class ScreenWindowsRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]


class ScreenWriteClipboardContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenClipboardWrite
    result: Empty


class SessionRevokeContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Empty
    result: Empty


class SignInNotice(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_name: Annotated[str | None, Field(alias="deviceName", title="Devicename")]
    at: Annotated[AwareDatetime, Field(title="At")]


class SignInResult(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    token: Annotated[str, Field(title="Token")]
    user: Account


class SignupRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]
    password: Annotated[str, Field(max_length=256, min_length=8, title="Password")]


Message = TypeAliasType("Message", Annotated[str, Field(max_length=1000, title="Message")])


class StreamClose(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    reason: Annotated[str, Field(max_length=100, title="Reason")] = "closed"
    message: Annotated[Message | None, Field(title="Message")] = None


class StreamCloseContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: StreamClose
    result: Empty


class SuccessAcknowledgement(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    ok: Annotated[Literal[True], Field(title="Ok")]
    result: Annotated[dict[str, Any] | None, Field(title="Result")] = None


class TabInput(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    url: Annotated[str, Field(max_length=8192, title="Url")]
    title: Annotated[str, Field(max_length=5242880, title="Title")] = ""


class TabList(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    tabs: Annotated[list[TabInput], Field(max_length=20, title="Tabs")]


class TabsChange(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]


class TabsUpdateContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TabsChange
    result: Empty


class TerminalAck(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    offset: Annotated[
        int,
        Field(
            description="Output before this offset has been parsed.",
            ge=0,
            le=9007199254740991,
            title="Offset",
        ),
    ]


class TerminalClose(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    terminal_id: Annotated[UUID, Field(alias="terminalId", title="Terminalid")]


InflatedSize = TypeAliasType(
    "InflatedSize",
    Annotated[
        int,
        Field(description="Set if `data` is raw DEFLATE.", ge=1, le=65536, title="Inflatedsize"),
    ],
)


class TerminalData(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    offset: Annotated[int, Field(ge=0, le=9007199254740991, title="Offset")]
    data: Annotated[bytes, Field(max_length=65536, title="Data")]
    inflated_size: Annotated[
        InflatedSize | None,
        Field(
            alias="inflatedSize", description="Set if `data` is raw DEFLATE.", title="Inflatedsize"
        ),
    ] = None
    cols: Annotated[
        int,
        Field(description="The size that this output was written for.", ge=2, le=500, title="Cols"),
    ]
    rows: Annotated[int, Field(ge=1, le=300, title="Rows")]
    is_replay: Annotated[
        bool,
        Field(
            alias="isReplay",
            description="Written before the stream opened: has no side effects.",
            title="Isreplay",
        ),
    ]
    input_offset: Annotated[
        int,
        Field(
            alias="inputOffset",
            description="Input received when this message was sent.",
            ge=0,
            le=9007199254740991,
            title="Inputoffset",
        ),
    ]


class TerminalGap(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    offset: Annotated[
        int,
        Field(
            description="Output resumes here. Earlier bytes were discarded.",
            ge=0,
            le=9007199254740991,
            title="Offset",
        ),
    ]
    modes: Annotated[
        str,
        Field(
            description="Sequences that set the modes at `offset`.", max_length=1024, title="Modes"
        ),
    ]


class TerminalInput(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    offset: Annotated[int, Field(ge=0, le=9007199254740991, title="Offset")]
    data: Annotated[bytes, Field(max_length=65536, title="Data")]
    sent_at_ms: Annotated[
        float,
        Field(
            alias="sentAtMs",
            description="On the host's clock. The host refuses stale input.",
            title="Sentatms",
        ),
    ]


class TerminalInputAck(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    offset: Annotated[
        int,
        Field(
            description="Earlier input has arrived and had time to be echoed.",
            ge=0,
            le=9007199254740991,
            title="Offset",
        ),
    ]


class TerminalListRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None


WorkingDirectory = TypeAliasType(
    "WorkingDirectory", Annotated[str, Field(max_length=4096, title="Workingdirectory")]
)


class TerminalOpen(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    terminal_id: Annotated[
        UUID,
        Field(
            alias="terminalId",
            description="Chosen by the viewer, so a retry starts no new shell.",
            title="Terminalid",
        ),
    ]
    viewer_id: Annotated[
        UUID,
        Field(
            alias="viewerId",
            description="Identifies the input numbering across streams.",
            title="Viewerid",
        ),
    ]
    create: Annotated[
        bool, Field(description="Start a shell if `terminalId` does not exist.", title="Create")
    ]
    cols: Annotated[int, Field(ge=2, le=500, title="Cols")]
    rows: Annotated[int, Field(ge=1, le=300, title="Rows")]
    working_directory: Annotated[
        WorkingDirectory | None, Field(alias="workingDirectory", title="Workingdirectory")
    ] = None
    output_offset: Annotated[
        int,
        Field(
            alias="outputOffset",
            description="The first output byte that the viewer lacks.",
            ge=0,
            le=9007199254740991,
            title="Outputoffset",
        ),
    ]


class TerminalReply(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    data: Annotated[
        bytes,
        Field(
            description="The emulator's answer to a query. Never resent.",
            max_length=65536,
            title="Data",
        ),
    ]


class TerminalResize(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    cols: Annotated[int, Field(ge=2, le=500, title="Cols")]
    rows: Annotated[int, Field(ge=1, le=300, title="Rows")]


Command = TypeAliasType(
    "Command",
    Annotated[
        str,
        Field(
            description="The foreground program. Null at the prompt.",
            max_length=200,
            title="Command",
        ),
    ],
)


class TerminalSession(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    state: Annotated[Literal["opening", "open", "closed"], Field(title="State")]
    cols: Annotated[int, Field(ge=2, le=500, title="Cols")]
    rows: Annotated[int, Field(ge=1, le=300, title="Rows")]
    created_at: Annotated[AwareDatetime, Field(alias="createdAt", title="Createdat")]
    command: Annotated[
        Command | None,
        Field(description="The foreground program. Null at the prompt.", title="Command"),
    ] = None
    working_directory: Annotated[
        str, Field(alias="workingDirectory", max_length=4096, title="Workingdirectory")
    ]
    display_directory: Annotated[
        str,
        Field(
            alias="displayDirectory",
            description="With the home directory written as ~.",
            max_length=4096,
            title="Displaydirectory",
        ),
    ]
    exit_code: Annotated[int | None, Field(alias="exitCode", title="Exitcode")] = None


class TerminalStatus(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    session: TerminalSession
    is_reading_secret: Annotated[bool, Field(alias="isReadingSecret", title="Isreadingsecret")]


class UnavailableCapability(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    capability: Annotated[
        Literal["files", "screenView", "screenControl", "terminal", "agent"],
        Field(title="Capability"),
    ]
    reason: Annotated[str, Field(max_length=500, title="Reason")]


class AccountSignInContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: SignInNotice
    result: Empty


class AgentStep(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]
    seq: Annotated[int, Field(ge=1, le=500001, title="Seq")]
    kind: Annotated[
        Literal["thought", "action", "output", "screenshot", "message"], Field(title="JobStepKind")
    ]
    text: Annotated[str, Field(max_length=80000, title="Text")]
    at: Annotated[AwareDatetime, Field(title="At")]
    tool: (
        Literal[
            "list_directory",
            "read_file",
            "search_files",
            "write_file",
            "edit_file",
            "run_command",
            "take_screenshot",
            "click",
            "type_text",
            "press_keys",
            "ask_user",
        ]
        | None
    ) = None
    diff: Annotated[Diff | None, Field(title="Diff")] = None
    click_target: Annotated[JobClickTarget | None, Field(alias="clickTarget")] = None
    outcome: Annotated[
        Literal["succeeded", "failed", "denied"] | None,
        Field(description="Set on an action's last output step."),
    ] = None
    duration_ms: Annotated[DurationMs | None, Field(alias="durationMs", title="Durationms")] = None
    follow_up_id: Annotated[
        UUID | None,
        Field(
            alias="followUpId",
            description="Set on a message that the user wrote.",
            title="Followupid",
        ),
    ] = None
    image_ref: Annotated[
        ImageRef | None,
        Field(alias="imageRef", description="The screenshot's hub path.", title="Imageref"),
    ] = None
    image_aspect_ratio: Annotated[
        ImageAspectRatio | None, Field(alias="imageAspectRatio", title="Imageaspectratio")
    ] = None


class AgentStepPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[AgentStep], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class Device(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    user_id: Annotated[UUID, Field(alias="userId", title="Userid")]
    name: Annotated[str, Field(title="Name")]
    kind: Annotated[Literal["computer", "phone"], Field(title="DeviceKind")]
    platform: Annotated[str, Field(title="Platform")]
    capabilities: Annotated[
        list[Literal["files", "screenView", "screenControl", "terminal", "agent"]],
        Field(title="Capabilities"),
    ]
    unavailable_capabilities: Annotated[
        list[UnavailableCapability],
        Field(alias="unavailableCapabilities", title="Unavailablecapabilities"),
    ]
    online: Annotated[bool, Field(title="Online")]
    last_seen_at: Annotated[AwareDatetime, Field(alias="lastSeenAt", title="Lastseenat")]
    created_at: Annotated[AwareDatetime, Field(alias="createdAt", title="Createdat")]


class DeviceHeartbeatContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Empty
    result: Empty


class DeviceLeaveContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Empty
    result: Empty


class DevicePage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[Device], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class DeviceRegistration(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID | None, Field(alias="deviceId", title="Deviceid")] = None
    name: Annotated[str, Field(max_length=40, min_length=1, title="Name")]
    kind: Annotated[Literal["computer", "phone"], Field(title="DeviceKind")]
    platform: Annotated[str, Field(max_length=40, min_length=1, title="Platform")]
    capabilities: Annotated[
        list[Literal["files", "screenView", "screenControl", "terminal", "agent"]],
        Field(max_length=20, title="Capabilities"),
    ]
    unavailable_capabilities: Annotated[
        list[UnavailableCapability],
        Field(
            alias="unavailableCapabilities",
            max_length=20,
            title="Unavailablecapabilities",
            validate_default=True,
        ),
    ] = []
    reachable: Annotated[bool, Field(title="Reachable")] = True


class DeviceRemoveContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: DeviceRemoval
    result: Empty


class DeviceRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None


class DeviceUpdateContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Device
    result: Empty


class ErrorAcknowledgement(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    ok: Annotated[Literal[False], Field(title="Ok")]
    error: ErrorBody


class FileDownload(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    entry: FileEntry
    version: Annotated[
        str,
        Field(
            description="Changes whenever the content may have changed.",
            max_length=128,
            min_length=1,
            title="Version",
        ),
    ]
    download_id: Annotated[UUID, Field(alias="downloadId", title="Downloadid")]
    url: Annotated[str, Field(description="To be appended to the hub's URL.", title="Url")]
    expires_at: Annotated[AwareDatetime, Field(alias="expiresAt", title="Expiresat")]


class FileListRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    path: Annotated[
        Path | None, Field(description="Omitted to list the device's roots.", title="Path")
    ] = None
    base_path: Annotated[
        BasePath | None,
        Field(alias="basePath", description="Where a relative `path` starts.", title="Basepath"),
    ] = None
    cursor: Annotated[Cursor | None, Field(title="Cursor")] = None
    limit: Annotated[int, Field(ge=1, le=1000, title="Limit")] = 200
    sort_key: Annotated[
        Literal["name", "size", "modifiedAt"], Field(alias="sortKey", title="Sortkey")
    ] = "name"
    descending: Annotated[bool, Field(title="Descending")] = False
    query: Annotated[
        str, Field(description="Keeps the names that contain it.", max_length=255, title="Query")
    ] = ""
    include_hidden: Annotated[bool, Field(alias="includeHidden", title="Includehidden")] = False
    directories_only: Annotated[bool, Field(alias="directoriesOnly", title="Directoriesonly")] = (
        False
    )


class FileReadRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    path: Annotated[str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Path")]
    version: Annotated[
        Version | None, Field(description="Another version is `file_changed`.", title="Version")
    ] = None
    offset: Annotated[int, Field(ge=0, le=9007199254740991, title="Offset")]
    length: Annotated[int, Field(ge=1, le=1048576, title="Length")]


class FileRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    path: Annotated[str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Path")]


class FileUploadReference(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    upload_id: Annotated[
        UUID,
        Field(
            alias="uploadId",
            description="Chosen by the sender, and kept when it resumes.",
            title="Uploadid",
        ),
    ]
    directory: Annotated[
        str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Directory")
    ]


class FileUploadRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    upload_id: Annotated[
        UUID,
        Field(
            alias="uploadId",
            description="Chosen by the sender, and kept when it resumes.",
            title="Uploadid",
        ),
    ]
    directory: Annotated[
        str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Directory")
    ]
    name: Annotated[str, Field(max_length=1024, min_length=1, title="Name")]
    size: Annotated[int, Field(ge=0, le=9007199254740991, title="Size")]


class FileWriteRequest(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    upload_id: Annotated[
        UUID,
        Field(
            alias="uploadId",
            description="Chosen by the sender, and kept when it resumes.",
            title="Uploadid",
        ),
    ]
    directory: Annotated[
        str, Field(max_length=8192, min_length=1, pattern="^[^\\x00]*$", title="Directory")
    ]
    offset: Annotated[int, Field(ge=0, le=9007199254740991, title="Offset")]
    data: Annotated[bytes, Field(max_length=1048576, title="Data")]


class FilesCommitContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileUploadRequest
    result: FileEntry


class FilesDiscardContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileUploadReference
    result: Empty


class FilesGetContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileRequest
    result: FileDownload


class FilesListContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileListRequest
    result: FilePage


class FilesPutContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileUploadRequest
    result: FileUploadStatus


class FilesReadContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileReadRequest
    result: FileChunk


class FilesStatContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileRequest
    result: FileStatus


class FilesWriteContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: FileWriteRequest
    result: FileUploadStatus


class Handoff(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    from_device_id: Annotated[UUID, Field(alias="fromDeviceId", title="Fromdeviceid")]
    kind: Annotated[Literal["url", "file", "terminal", "job"], Field(title="HandoffKind")]
    ref: Annotated[str, Field(title="Ref")]
    title: Annotated[str, Field(title="Title")]
    device_id: Annotated[UUID | None, Field(alias="deviceId", title="Deviceid")]
    updated_at: Annotated[AwareDatetime, Field(alias="updatedAt", title="Updatedat")]


class HandoffPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[Handoff], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class HandoffUpdateContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Handoff
    result: Empty


class HistoryUpload(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    visits: Annotated[list[HistoryVisit], Field(max_length=100, title="Visits")]


class JobControl(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]
    action: Annotated[
        Literal["pause", "resume", "cancel", "followup", "reply"], Field(title="JobAction")
    ]
    follow_up: Annotated[JobFollowUp | None, Field(alias="followUp")] = None
    reply: JobReply | None = None


class JobFailure(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    code: Annotated[
        Literal[
            "model_error",
            "step_limit",
            "work_dir_missing",
            "agent_unavailable",
            "client_restarted",
            "device_removed",
            "hub_refused",
            "internal_error",
        ],
        Field(title="JobFailureCode"),
    ]
    detail: Annotated[str, Field(max_length=1000, title="Detail")] = ""


class JobFailureReport(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]
    failure: JobFailure


class JobPrompt(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    kind: Annotated[Literal["approval", "question"], Field(title="JobPromptKind")]
    seq: Annotated[int, Field(ge=1, le=500001, title="Seq")]


class JobPromptReport(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]
    prompt: JobPrompt


class JobStepEvent(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    job_id: Annotated[UUID, Field(alias="jobId", title="Jobid")]
    seq: Annotated[int, Field(ge=1, le=500001, title="Seq")]
    kind: Annotated[
        Literal["thought", "action", "output", "screenshot", "message"], Field(title="JobStepKind")
    ]
    text: Annotated[str, Field(max_length=80000, title="Text")]
    at: Annotated[AwareDatetime, Field(title="At")]
    tool: (
        Literal[
            "list_directory",
            "read_file",
            "search_files",
            "write_file",
            "edit_file",
            "run_command",
            "take_screenshot",
            "click",
            "type_text",
            "press_keys",
            "ask_user",
        ]
        | None
    ) = None
    diff: Annotated[Diff | None, Field(title="Diff")] = None
    click_target: Annotated[JobClickTarget | None, Field(alias="clickTarget")] = None
    outcome: Annotated[
        Literal["succeeded", "failed", "denied"] | None,
        Field(description="Set on an action's last output step."),
    ] = None
    duration_ms: Annotated[DurationMs | None, Field(alias="durationMs", title="Durationms")] = None
    follow_up_id: Annotated[
        UUID | None,
        Field(
            alias="followUpId",
            description="Set on a message that the user wrote.",
            title="Followupid",
        ),
    ] = None
    image_ref: Annotated[
        ImageRef | None,
        Field(alias="imageRef", description="The screenshot's hub path.", title="Imageref"),
    ] = None
    image_aspect_ratio: Annotated[
        ImageAspectRatio | None, Field(alias="imageAspectRatio", title="Imageaspectratio")
    ] = None
    image: Annotated[Image | None, Field(title="Image")] = None


class ScreenButtonAction(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    type: Annotated[Literal["button"], Field(title="Type")]
    x: Annotated[float, Field(title="X")]
    y: Annotated[float, Field(title="Y")]
    button: Annotated[Literal["left", "middle", "right"], Field(title="ScreenButton")]
    state: Annotated[
        Literal["press", "down", "up"],
        Field(
            description="`press` is `down` followed by `up`. The host releases what is down when the stream ends.",
            title="ScreenPressState",
        ),
    ]
    modifiers: Annotated[
        list[Literal["Control", "Alt", "Shift", "Meta"]], Field(max_length=4, title="Modifiers")
    ] = []


class ScreenCaptureContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenCaptureRequest
    result: ScreenCapture


class ScreenConfiguration(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    viewport: ScreenViewport
    quality: Annotated[Literal["auto", "sharp", "dataSaver"], Field(title="ScreenQuality")]
    display_id: Annotated[
        str, Field(alias="displayId", max_length=128, min_length=1, title="Displayid")
    ]


class ScreenConfigureContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenConfiguration
    result: Empty


class ScreenKeyAction(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    type: Annotated[Literal["key"], Field(title="Type")]
    key: Annotated[str, Field(max_length=32, min_length=1, title="Key")]
    state: Annotated[
        Literal["press", "down", "up"],
        Field(
            description="`press` is `down` followed by `up`. The host releases what is down when the stream ends.",
            title="ScreenPressState",
        ),
    ]
    modifiers: Annotated[
        list[Literal["Control", "Alt", "Shift", "Meta"]], Field(max_length=4, title="Modifiers")
    ] = []


class ScreenLayer(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[int, Field(ge=0, lt=9007199254740992, title="Id")]
    clip: ScreenRectangle | None = None
    offset_x: Annotated[int, Field(alias="offsetX", title="Offsetx")] = 0
    offset_y: Annotated[int, Field(alias="offsetY", title="Offsety")] = 0
    image_ids: Annotated[list[ImageId], Field(alias="imageIds", max_length=48, title="Imageids")]


class ScreenOpen(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    session_id: Annotated[UUID, Field(alias="sessionId", title="Sessionid")]
    mode: Annotated[Literal["view", "control"], Field(title="ScreenMode")]
    viewport: ScreenViewport
    quality: Annotated[Literal["auto", "sharp", "dataSaver"], Field(title="ScreenQuality")] = "auto"
    display_id: Annotated[DisplayId | None, Field(alias="displayId", title="Displayid")] = None


class ScreenOpenContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenOpen
    result: ScreenOpened


class ScreenRaiseWindowContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenRaiseWindow
    result: ScreenWindow


class ScreenWindowsContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenWindowsRequest
    result: ScreenWindowList


class TermAckContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalAck
    result: Empty


class TermCloseContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalClose
    result: Empty


class TermDataContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalData
    result: Empty


class TermGapContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalGap
    result: Empty


class TermInputAckContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalInputAck
    result: Empty


class TermInputContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalInput
    result: Empty


class TermReplyContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalReply
    result: Empty


class TermResizeContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalResize
    result: Empty


class TermStatusContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalStatus
    result: Empty


class TerminalList(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[TerminalSession], Field(max_length=64, title="Items")]


class TerminalOpened(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    session: TerminalSession
    input_offset: Annotated[
        int,
        Field(
            alias="inputOffset",
            description="The first input byte that the host lacks.",
            ge=0,
            le=9007199254740991,
            title="Inputoffset",
        ),
    ]
    host_time_ms: Annotated[
        float,
        Field(
            alias="hostTimeMs",
            description="The host's clock, for `TerminalInput.sentAtMs`.",
            title="Hosttimems",
        ),
    ]


class AgentJob(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    revision: Annotated[int, Field(title="Revision")]
    user_id: Annotated[UUID, Field(alias="userId", title="Userid")]
    device_id: Annotated[
        UUID | None,
        Field(
            alias="deviceId",
            description="Null once the computer has been removed.",
            title="Deviceid",
        ),
    ]
    device_name: Annotated[
        str,
        Field(
            alias="deviceName",
            description="The computer's name when the job was created.",
            title="Devicename",
        ),
    ]
    title: Annotated[str, Field(title="Title")]
    instruction: Annotated[str, Field(title="Instruction")]
    work_dir: Annotated[str | None, Field(alias="workDir", title="Workdir")]
    model_name: Annotated[str | None, Field(alias="modelName", title="Modelname")]
    state: Annotated[
        Literal[
            "queued", "running", "paused", "awaiting_input", "succeeded", "failed", "cancelled"
        ],
        Field(title="JobState"),
    ]
    prompt: JobPrompt | None
    reply: Annotated[JobReply | None, Field(description="The user's latest decision.")]
    allows_everything: Annotated[bool, Field(alias="allowsEverything", title="Allowseverything")]
    follow_ups: Annotated[
        list[JobFollowUp],
        Field(
            alias="followUps",
            description="Those that the model has not seen yet.",
            title="Followups",
        ),
    ]
    failure: JobFailure | None
    created_at: Annotated[AwareDatetime, Field(alias="createdAt", title="Createdat")]
    finished_at: Annotated[AwareDatetime | None, Field(alias="finishedAt", title="Finishedat")]


class AgentJobPage(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[AgentJob], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class DevicePingContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: DeviceRequest
    result: Empty


class DeviceRegisterContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: DeviceRegistration
    result: Device


class JobClaimContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobClaim
    result: AgentJob


class JobControlContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobControl
    result: AgentJob


class JobFailContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobFailureReport
    result: AgentJob


class JobPromptContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobPromptReport
    result: AgentJob


class JobStepContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobStepEvent
    result: Empty


class JobSucceedContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobReference
    result: AgentJob


class JobSyncResult(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    active_jobs: Annotated[list[AgentJob], Field(alias="activeJobs", title="Activejobs")]
    interrupted_job_ids: Annotated[
        list[UUID], Field(alias="interruptedJobIds", title="Interruptedjobids")
    ]


class JobUpdateContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: AgentJob
    result: Empty


Layers = TypeAliasType("Layers", Annotated[list[ScreenLayer], Field(max_length=48, title="Layers")])


class ScreenFrame(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    sequence: Annotated[int, Field(ge=0, lt=9007199254740992, title="Sequence")]
    display_id: Annotated[
        str, Field(alias="displayId", max_length=128, min_length=1, title="Displayid")
    ]
    width: Annotated[int, Field(ge=1, le=32768, title="Width")]
    height: Annotated[int, Field(ge=1, le=32768, title="Height")]
    images: Annotated[list[ScreenImage], Field(max_length=48, title="Images")]
    data: Annotated[bytes, Field(title="Data")]
    layers: Annotated[Layers | None, Field(title="Layers")] = None
    input_sequence: Annotated[
        int, Field(alias="inputSequence", ge=0, lt=9007199254740992, title="Inputsequence")
    ] = 0
    latency_ms: Annotated[LatencyMs | None, Field(alias="latencyMs", title="Latencyms")] = None


class ScreenFrameContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenFrame
    result: Empty


class ScreenInput(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    sequence: Annotated[int, Field(ge=0, lt=9007199254740992, title="Sequence")]
    actions: Annotated[
        list[
            ScreenMoveAction
            | ScreenButtonAction
            | ScreenScrollAction
            | ScreenKeyAction
            | ScreenTextAction
        ],
        Field(max_length=64, min_length=1, title="Actions"),
    ]
    sent_at_ms: Annotated[float | None, Field(alias="sentAtMs", title="Sentatms")] = None


class ScreenInputContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: ScreenInput
    result: Empty


class TermListContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalListRequest
    result: TerminalList


class TermOpenContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: TerminalOpen
    result: TerminalOpened


class JobSyncContract(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: JobSync
    result: JobSyncResult


class SocketEvents(WireModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    account_sign_in: Annotated[AccountSignInContract, Field(alias="account:signIn")]
    session_revoke: Annotated[SessionRevokeContract, Field(alias="session:revoke")]
    device_ping: Annotated[DevicePingContract, Field(alias="device:ping")]
    device_update: Annotated[DeviceUpdateContract, Field(alias="device:update")]
    device_remove: Annotated[DeviceRemoveContract, Field(alias="device:remove")]
    device_register: Annotated[DeviceRegisterContract, Field(alias="device:register")]
    device_heartbeat: Annotated[DeviceHeartbeatContract, Field(alias="device:heartbeat")]
    device_leave: Annotated[DeviceLeaveContract, Field(alias="device:leave")]
    stream_close: Annotated[StreamCloseContract, Field(alias="stream:close")]
    screen_open: Annotated[ScreenOpenContract, Field(alias="screen:open")]
    screen_frame: Annotated[ScreenFrameContract, Field(alias="screen:frame")]
    screen_displays: Annotated[ScreenDisplaysContract, Field(alias="screen:displays")]
    screen_pointer_position: Annotated[
        ScreenPointerPositionContract, Field(alias="screen:pointerPosition")
    ]
    screen_pointer_shape: Annotated[ScreenPointerShapeContract, Field(alias="screen:pointerShape")]
    screen_input_ack: Annotated[ScreenInputAckContract, Field(alias="screen:inputAck")]
    screen_failure: Annotated[ScreenFailureContract, Field(alias="screen:failure")]
    screen_ack: Annotated[ScreenAckContract, Field(alias="screen:ack")]
    screen_refresh: Annotated[ScreenRefreshContract, Field(alias="screen:refresh")]
    screen_configure: Annotated[ScreenConfigureContract, Field(alias="screen:configure")]
    screen_input: Annotated[ScreenInputContract, Field(alias="screen:input")]
    screen_capture: Annotated[ScreenCaptureContract, Field(alias="screen:capture")]
    screen_windows: Annotated[ScreenWindowsContract, Field(alias="screen:windows")]
    screen_raise_window: Annotated[ScreenRaiseWindowContract, Field(alias="screen:raiseWindow")]
    screen_read_clipboard: Annotated[
        ScreenReadClipboardContract, Field(alias="screen:readClipboard")
    ]
    screen_write_clipboard: Annotated[
        ScreenWriteClipboardContract, Field(alias="screen:writeClipboard")
    ]
    term_list: Annotated[TermListContract, Field(alias="term:list")]
    term_close: Annotated[TermCloseContract, Field(alias="term:close")]
    term_open: Annotated[TermOpenContract, Field(alias="term:open")]
    term_data: Annotated[TermDataContract, Field(alias="term:data")]
    term_gap: Annotated[TermGapContract, Field(alias="term:gap")]
    term_status: Annotated[TermStatusContract, Field(alias="term:status")]
    term_input_ack: Annotated[TermInputAckContract, Field(alias="term:inputAck")]
    term_input: Annotated[TermInputContract, Field(alias="term:input")]
    term_reply: Annotated[TermReplyContract, Field(alias="term:reply")]
    term_ack: Annotated[TermAckContract, Field(alias="term:ack")]
    term_resize: Annotated[TermResizeContract, Field(alias="term:resize")]
    files_list: Annotated[FilesListContract, Field(alias="files:list")]
    files_read: Annotated[FilesReadContract, Field(alias="files:read")]
    files_put: Annotated[FilesPutContract, Field(alias="files:put")]
    files_commit: Annotated[FilesCommitContract, Field(alias="files:commit")]
    files_discard: Annotated[FilesDiscardContract, Field(alias="files:discard")]
    files_stat: Annotated[FilesStatContract, Field(alias="files:stat")]
    files_write: Annotated[FilesWriteContract, Field(alias="files:write")]
    files_get: Annotated[FilesGetContract, Field(alias="files:get")]
    files_progress: Annotated[FilesProgressContract, Field(alias="files:progress")]
    job_update: Annotated[JobUpdateContract, Field(alias="job:update")]
    job_remove: Annotated[JobRemoveContract, Field(alias="job:remove")]
    job_control: Annotated[JobControlContract, Field(alias="job:control")]
    job_sync: Annotated[JobSyncContract, Field(alias="job:sync")]
    job_claim: Annotated[JobClaimContract, Field(alias="job:claim")]
    job_prompt: Annotated[JobPromptContract, Field(alias="job:prompt")]
    job_succeed: Annotated[JobSucceedContract, Field(alias="job:succeed")]
    job_fail: Annotated[JobFailContract, Field(alias="job:fail")]
    job_step: Annotated[JobStepContract, Field(alias="job:step")]
    tabs_update: Annotated[TabsUpdateContract, Field(alias="tabs:update")]
    handoff_update: Annotated[HandoffUpdateContract, Field(alias="handoff:update")]
