"""Text preparation shared by the timeline and the model's context."""


def shorten_middle(text: str, max_length: int) -> str:
    """Keeps the start and the end, where a command's context and its errors are."""
    if len(text) <= max_length:
        return text
    marker = "\n[… trimmed …]\n"
    kept_length = max(max_length - len(marker), 2) // 2
    return text[:kept_length] + marker + text[-kept_length:]


def to_storable_text(text: str) -> str:
    """Replaces NUL and lone surrogates, which neither JSON servers nor PostgreSQL accept."""
    return text.replace("\0", "␀").encode(errors="replace").decode()
