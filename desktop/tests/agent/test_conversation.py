from reachdeck_desktop.agent.conversation import Conversation
from reachdeck_desktop.agent.model.client import Message, ToolCall


def create_conversation(outputs):
    conversation = Conversation(4096, [])
    conversation.append(Message("system", "Rules"))
    conversation.append(Message("user", "Instruction"))
    for index, output in enumerate(outputs):
        conversation.append(Message("assistant", "", [ToolCall(str(index), "read_file", {})]))
        conversation.append(Message("tool", output, tool_call_id=str(index)))
    conversation.trim()
    return conversation


def count_bytes(conversation):
    return sum(len(message.text.encode()) for message in conversation.messages)


def test_output_that_fits_is_kept():
    assert create_conversation(["a" * 1000] * 2).messages[3].text == "a" * 1000


def test_old_output_is_trimmed_before_the_newest():
    messages = create_conversation(["a" * 8000, "b" * 8000]).messages

    assert "trimmed" in messages[3].text
    assert messages[5].text == "b" * 8000


def test_oversized_newest_output_keeps_its_start_and_end():
    conversation = create_conversation(["start" + "語" * 16_000 + "end"])

    assert count_bytes(conversation) < 4096 * 3
    assert conversation.messages[-1].text.startswith("start")
    assert conversation.messages[-1].text.endswith("end")


def test_long_job_keeps_its_instruction_and_whole_turns():
    conversation = create_conversation(["a" * 1000] * 100)

    roles = [message.role for message in conversation.messages]
    assert count_bytes(conversation) < 4096 * 3
    assert roles == ["system", "user"] + ["assistant", "tool"] * (len(roles) // 2 - 1)


def test_only_the_newest_screenshot_is_kept():
    conversation = create_conversation([])

    conversation.append(Message("user", "", jpeg=b"old"))
    conversation.append(Message("user", "", jpeg=b"new"))

    assert [message.jpeg for message in conversation.messages if message.jpeg] == [b"new"]
