"""The report that `reachdeck status` prints."""

from reachdeck_desktop.access_log import get_access_log_path
from reachdeck_desktop.capabilities import Capability, CapabilityReport
from reachdeck_desktop.cli.output import print_line, print_table
from reachdeck_desktop.cli.session import open_session
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.feature_registry import collect_capabilities, create_features
from reachdeck_desktop.instance import InstanceState, read_instance_state
from reachdeck_desktop.settings import get_settings_path, load_settings

CAPABILITY_LABELS = {
    Capability.FILES: "Files",
    Capability.SCREEN_VIEW: "Screen view",
    Capability.SCREEN_CONTROL: "Screen control",
    Capability.TERMINAL: "Terminal",
    Capability.AGENT: "Agent",
}


async def print_status() -> None:
    """Print the report, then raise if the hub doesn't accept this computer's sign-in."""
    instance = read_instance_state()
    report = await _check_capabilities(instance)
    sign_in_error = None
    try:
        account_rows = await _get_account_rows()
    except ClientError as error:
        account_rows, sign_in_error = [], error

    print_table(
        None,
        [
            *account_rows,
            ["Serving", _describe_instance(instance)],
            ["Settings", str(get_settings_path())],
            ["Access log", str(get_access_log_path())],
            ["", ""],
            *(
                [label, report[capability] or "Working"]
                for capability, label in CAPABILITY_LABELS.items()
            ),
        ],
    )
    if sign_in_error:
        print_line()
        raise sign_in_error


async def _get_account_rows() -> list[list[str]]:
    async with open_session() as session:
        device = await session.find_device(str(session.device_id))
    return [
        ["Account", session.account.email],
        ["Hub", session.account.hub_url],
        ["Computer", device.name],
    ]


async def _check_capabilities(instance: InstanceState | None) -> CapabilityReport:
    """A running instance's report comes first: its display and permissions may differ."""
    settings = load_settings()
    features = create_features()
    report = instance.capabilities if instance else await collect_capabilities(features, settings)
    for feature in features:
        for capability, problem in (await feature.diagnose(settings)).items():
            report[capability] = report[capability] or problem
    return report


def _describe_instance(instance: InstanceState | None) -> str:
    if instance is None:
        return "No. Run `reachdeck serve` to make this computer reachable."
    state = "online" if instance.is_connected else "reconnecting"
    return f"Yes, {state} (process {instance.process_id})"
