import numpy as np
import pytest
import simplejpeg

from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.phone_view.picture import decode_picture, encode_fitted_ppm


def create_jpeg(width, height, color=(0, 0, 0)):
    return simplejpeg.encode_jpeg(np.full((height, width, 3), color, dtype=np.uint8))


def test_picture_keeps_its_aspect_ratio():
    ppm = encode_fitted_ppm(decode_picture(create_jpeg(720, 1600)), 1000, 400)

    assert ppm.startswith(b"P6 180 400 255\n")


def test_picture_keeps_its_colors():
    ppm = encode_fitted_ppm(decode_picture(create_jpeg(16, 16, (255, 0, 0))), 1, 1)

    assert list(ppm[-3:]) == pytest.approx([255, 0, 0], abs=4)


@pytest.mark.parametrize("jpeg", [b"", b"not a JPEG", create_jpeg(5000, 8)], ids=len)
def test_unusable_picture_is_refused(jpeg):
    with pytest.raises(ClientError, match="can't be shown"):
        decode_picture(jpeg)
