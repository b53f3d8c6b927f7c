"""A job as the phone sees and controls it."""

from uuid import uuid4

from reachdeck_desktop.generated.models import AgentJob, AgentStepPage, JobControl, JobCreation
from tests.support.wait import wait_until


async def create_job(phone, device_id, work_dir=None):
    creation = JobCreation(
        request_id=uuid4(), device_id=device_id, instruction="Do it", work_dir=work_dir
    )
    return JobHandle(phone, (await phone.api.request("POST", "/jobs", AgentJob, body=creation)).id)


class JobHandle:
    def __init__(self, phone, job_id):
        self.id = job_id
        self._phone = phone

    async def fetch(self):
        return await self._phone.api.request("GET", f"/jobs/{self.id}", AgentJob)

    async def fetch_steps(self):
        path, query = f"/jobs/{self.id}/steps", {"afterSeq": 0, "limit": 1000}
        return (await self._phone.api.request("GET", path, AgentStepPage, query=query)).items

    async def fetch_output(self):
        return "".join(step.text for step in await self.fetch_steps() if step.kind == "output")

    async def wait_for_state(self, state):
        async def fetch_settled_job():
            job = await self.fetch()
            return job if job.state == state or job.finished_at else None

        job = await wait_until(fetch_settled_job)
        assert job.state == state, job.failure
        return job

    async def wait_for_output(self, text):
        async def has_text():
            return text in await self.fetch_output()

        await wait_until(has_text)

    async def control(self, action, **fields):
        control = JobControl(job_id=self.id, action=action, **fields)
        return await self._phone.connection.request("job:control", control, AgentJob)

    async def decide(self, decision="allow", reason=""):
        """Waits for the next approval, and returns the reply that it sent."""
        job = await self.wait_for_state("awaiting_input")
        reply = {"promptSeq": job.prompt.seq, "decision": decision, "reason": reason}
        await self.control("reply", reply=reply)
        return reply

    async def follow_up(self, text):
        await self.control("followup", follow_up={"id": uuid4(), "text": text})
