from io import BytesIO

import pytest
from PIL import ExifTags, Image

from letterlock.proxy.errors import ImageTooLargeError, UnsupportedImageError
from letterlock.proxy.images import strip_metadata


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def open_stripped_image(data):
    return Image.open(BytesIO(strip_metadata(data).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_exif_is_removed(image_format):
    data = encode_image(Image.new("RGB", (4, 2)), image_format, exif=build_exif(ExifTags.Base.Artist, "Jane Doe"))

    assert b"Jane Doe" in data
    assert b"Jane Doe" not in strip_metadata(data).content


@pytest.mark.parametrize("image_format", ["JPEG", "GIF"])
def test_comment_and_trailing_bytes_are_removed(image_format):
    data = encode_image(Image.new("RGB", (4, 2)), image_format, comment="Jane Doe") + b"Jane Doe"

    assert b"Jane Doe" not in strip_metadata(data).content


def test_exif_orientation_is_applied_to_the_pixels():
    data = encode_image(Image.new("RGB", (4, 2)), "JPEG", exif=build_exif(ExifTags.Base.Orientation, 6))

    assert open_stripped_image(data).size == (2, 4)


@pytest.mark.parametrize("image_format", ["PNG", "GIF"])
def test_transparency_is_kept(image_format):
    data = encode_image(Image.new("RGBA", (1, 1)), image_format)

    assert open_stripped_image(data).convert("RGBA").getpixel((0, 0))[3] == 0


def test_gif_stays_animated():
    frames = [Image.new("RGB", (2, 2), color) for color in ("red", "blue")]

    image = open_stripped_image(encode_image(frames[0], "GIF", save_all=True, append_images=frames[1:], duration=70))

    assert (image.n_frames, image.info["duration"]) == (2, 70)


def test_image_beyond_the_pixel_limit_is_refused():
    with pytest.raises(ImageTooLargeError):
        strip_metadata(encode_image(Image.new("1", (4001, 4000)), "PNG"))


def test_truncated_image_is_refused():
    with pytest.raises(UnsupportedImageError):
        strip_metadata(encode_image(Image.linear_gradient("L"), "PNG")[:100])


def test_format_outside_the_allow_list_is_refused():
    with pytest.raises(UnsupportedImageError):
        strip_metadata(encode_image(Image.new("RGB", (1, 1)), "TIFF"))
