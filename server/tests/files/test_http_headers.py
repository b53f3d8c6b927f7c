import pytest

from reachdeck_hub.files.http_headers import get_attachment_headers, parse_range


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("bytes=0-1", range(2)),
        ("bytes=40-", range(40, 100)),
        ("bytes=40-999", range(40, 100)),
        ("bytes=-10", range(90, 100)),
        ("bytes=-999", range(100)),
        ("bytes=100-", range(0)),
        ("bytes=-0", range(0)),
    ],
)
def test_range_is_clamped_to_the_file(header, expected):
    assert parse_range(header, 100) == expected


@pytest.mark.parametrize("header", ["", "bytes=-", "bytes=9-1", "bytes=0-1,5-6", "lines=0-1"])
def test_unsupported_range_is_ignored(header):
    assert parse_range(header, 100) is None


def test_video_keeps_its_type():
    assert get_attachment_headers("a.mp4", "video/mp4")["Content-Type"] == "video/mp4"


def test_name_is_percent_encoded():
    disposition = get_attachment_headers("a&b #1's.txt", "text/plain")["Content-Disposition"]

    assert disposition == "attachment; filename*=UTF-8''a%26b%20%231%27s.txt"
