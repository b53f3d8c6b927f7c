"""The work behind `reachdeck jobs`."""

from uuid import UUID, uuid4

from pydantic import ValidationError

from reachdeck_desktop.agent.job_follower import print_job_timeline
from reachdeck_desktop.agent.timeline_text import STATE_LABELS, format_state
from reachdeck_desktop.cli.output import print_line, print_table
from reachdeck_desktop.cli.session import open_session
from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.generated.models import AgentJob, AgentJobPage, JobControl, JobCreation

_SHORT_ID_LENGTH = 8


async def print_jobs(limit: int) -> None:
    async with open_session() as session:
        page = await session.api.request("GET", "/jobs", AgentJobPage, query={"limit": limit})
        offline_ids = {
            device.id for device in await session.api.list_devices() if not device.online
        }
    if not page.items:
        print_line("No jobs yet. Start one with `reachdeck jobs start DEVICE INSTRUCTION`.")
        return
    rows = (
        (
            str(job.id)[:_SHORT_ID_LENGTH],
            "Offline"
            if job.device_id in offline_ids and not job.finished_at
            else STATE_LABELS[job.state],
            job.device_name,
            f"{job.created_at.astimezone():%Y-%m-%d %H:%M}",
            job.title,
        )
        for job in page.items
    )
    print_table(("Id", "Status", "Device", "Started", "Title"), rows)


async def create_job(device_name_or_id: str, instruction: str, work_dir: str | None) -> UUID:
    async with open_session() as session:
        device = await session.find_device(device_name_or_id)
        try:
            creation = JobCreation(
                request_id=uuid4(),
                device_id=device.id,
                instruction=instruction.strip(),
                work_dir=work_dir or None,
            )
        except ValidationError as error:
            problem = error.errors()[0]
            raise ClientError(f"{problem['loc'][0]}: {problem['msg']}") from error
        return (await session.api.request("POST", "/jobs", AgentJob, body=creation)).id


async def follow_job(id_prefix: str) -> AgentJob:
    async with open_session() as session:
        job_id = await _find_job_id(session.api, id_prefix)
        return await print_job_timeline(session.connection, session.api, job_id)


async def cancel_job(id_prefix: str) -> None:
    async with open_session() as session:
        control = JobControl(job_id=await _find_job_id(session.api, id_prefix), action="cancel")
        connection = await session.connect()
        print_line(format_state(await connection.request("job:control", control, AgentJob)))


async def _find_job_id(api: HubApi, id_prefix: str) -> UUID:
    """Returns the newest job whose id starts with `id_prefix`."""
    prefix = id_prefix.strip().lower()
    query: dict[str, str] = {}
    while prefix:
        page = await api.request("GET", "/jobs", AgentJobPage, query=query)
        matches = [job.id for job in page.items if str(job.id).startswith(prefix)]
        if len(matches) > 1:
            raise ClientError(f'Several job ids start with "{prefix}". Type more of the id.')
        if matches:
            return matches[0]
        if not page.next_cursor:
            break
        query = {"cursor": page.next_cursor}
    raise ClientError(f'No job has the id "{prefix}". `reachdeck jobs` lists them.')
