"""Re-encoding of remote images, so that only their pixels reach the app."""

from dataclasses import dataclass
from io import BytesIO
from itertools import islice

from PIL import Image, ImageOps, ImageSequence

from letterlock.proxy.errors import ImageTooLargeError, UnsupportedImageError

MAX_PIXEL_COUNT = 16_000_000
MAX_FRAME_COUNT = 100
LOSSY_QUALITY = 88
OUTPUT_FORMATS = {"JPEG": "JPEG", "MPO": "JPEG", "PNG": "PNG", "GIF": "GIF", "WEBP": "WEBP", "AVIF": "WEBP", "BMP": "PNG"}
INPUT_FORMATS = ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "BMP"]


@dataclass(frozen=True)
class CleanImage:
    content: bytes
    content_type: str


def strip_metadata(data: bytes) -> CleanImage:
    """Decode the raster image in `data` and encode it again without EXIF, XMP, comments or trailing bytes."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(data), formats=INPUT_FORMATS) as image:
            output_format = OUTPUT_FORMATS[image.format or ""]
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ImageTooLargeError
            if output_format == "GIF":
                _save_animation(image, output)
            else:
                _copy_pixels(ImageOps.exif_transpose(image)).save(output, output_format, quality=LOSSY_QUALITY)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except ImageTooLargeError:
        raise
    except Exception as error:
        # Pillow's decoders report corrupt data with many exception types, SyntaxError and IndexError among them.
        raise UnsupportedImageError from error
    return CleanImage(output.getvalue(), f"image/{output_format.lower()}")


def _save_animation(image: Image.Image, output: BytesIO) -> None:
    """Save as many frames as fit in MAX_FRAME_COUNT and, together, in MAX_PIXEL_COUNT."""
    frames = []
    pixel_count = 0
    for frame in islice(ImageSequence.Iterator(image), MAX_FRAME_COUNT):
        pixel_count += frame.width * frame.height
        if pixel_count > MAX_PIXEL_COUNT:
            break
        frames.append(_copy_pixels(frame))
    frames[0].save(output, "GIF", save_all=True, append_images=frames[1:], disposal=2)


def _copy_pixels(image: Image.Image) -> Image.Image:
    copy = image.convert("RGBA" if image.has_transparency_data else "RGB")
    copy.info = {name: image.info[name] for name in ("duration", "loop") if name in image.info}
    return copy
