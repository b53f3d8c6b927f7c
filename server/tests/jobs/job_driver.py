"""One job, driven from both ends."""

from uuid import uuid4

RUNNER_ID = str(uuid4())


async def post_job(client, device_id, instruction="List files", **fields):
    body = {"deviceId": device_id, "instruction": instruction, **fields}
    return await client.http.post("/jobs", json=body)


async def create_job(phone, computer, **fields):
    response = await post_job(phone, computer.id, **fields)
    return JobDriver(response.raise_for_status().json()["id"], phone, computer)


def get_error_code(acknowledgement):
    assert not acknowledgement["ok"], acknowledgement
    return acknowledgement["error"]["code"]


class JobDriver:
    """Methods that send an event return its whole acknowledgement."""

    def __init__(self, job_id, phone, computer):
        self.id = job_id
        self.phone = phone
        self.computer = computer

    async def fetch(self):
        return (await self.phone.http.get(f"/jobs/{self.id}")).raise_for_status().json()

    async def fetch_state(self):
        return (await self.fetch())["state"]

    async def fetch_steps(self, **query):
        response = await self.phone.http.get(f"/jobs/{self.id}/steps", params=query)
        return response.raise_for_status().json()

    async def fetch_seqs(self, **query):
        return [step["seq"] for step in (await self.fetch_steps(**query))["items"]]

    async def report(self, event, **fields):
        return await self.computer.call(event, {"jobId": self.id, **fields})

    async def claim(self, runner_id=RUNNER_ID):
        return await self.report("job:claim", runnerId=runner_id, modelName="test-model")

    async def send_step(self, seq, **fields):
        step = {"id": str(uuid4()), "kind": "output", "text": "x", "at": "2027-01-01T00:00:00Z"}
        return await self.report("job:step", **(step | {"seq": seq} | fields))

    async def prompt(self, seq, kind="approval"):
        return await self.report("job:prompt", prompt={"kind": kind, "seq": seq})

    async def control(self, action, **fields):
        return await self.phone.call("job:control", {"jobId": self.id, "action": action, **fields})

    async def reply(self, seq, decision="allow"):
        return await self.control("reply", reply={"promptSeq": seq, "decision": decision})

    async def follow_up(self, text="And this", follow_up_id=None):
        follow_up = {"id": follow_up_id or str(uuid4()), "text": text}
        return await self.control("followup", followUp=follow_up)
