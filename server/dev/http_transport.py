"""An HTTP transport for the image proxy that draws a picture for each URL and opens no socket."""

import re
from io import BytesIO
from random import Random
from urllib.parse import urlsplit

from PIL import Image, ImageDraw, ImageOps

from letterlock.proxy.transport import RemoteRequest, RemoteResponse

DEFAULT_SIZE = (600, 300)
SIZE_IN_PATH = re.compile(r"([1-9]\d{0,3})x([1-9]\d{0,3})")
RIDGE_COUNT = 3
SEGMENTS_PER_RIDGE = 7


class FakeHttpTransport:
    def send(self, request: RemoteRequest) -> RemoteResponse:
        path = urlsplit(request.url).path
        if path.startswith("/missing"):
            return RemoteResponse(404)
        if request.form is not None:
            return RemoteResponse(200)
        size = SIZE_IN_PATH.search(path)
        width, height = map(int, size.groups()) if size else DEFAULT_SIZE
        return RemoteResponse(200, _draw_landscape(Random(request.url), width, height))


def _draw_landscape(random: Random, width: int, height: int) -> bytes:
    hue = random.randrange(180, 290)
    gradient = Image.linear_gradient("L").resize((width, height))
    image = ImageOps.colorize(gradient, f"hsl({hue}, 60%, 62%)", "hsl(28, 95%, 82%)")
    canvas = ImageDraw.Draw(image)
    canvas.circle((width * random.uniform(0.2, 0.8), height * 0.3), height * 0.11, fill="hsl(45, 100%, 90%)")
    for ridge_index in range(RIDGE_COUNT):
        outline = [
            (width * point_index / SEGMENTS_PER_RIDGE, height * (0.42 + 0.15 * ridge_index + random.uniform(0, 0.18)))
            for point_index in range(SEGMENTS_PER_RIDGE + 1)
        ]
        canvas.polygon([*outline, (width, height), (0, height)], fill=f"hsl({hue}, 35%, {52 - 14 * ridge_index}%)")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
