"""Makes Schemathesis upload real images, since random bytes stop at the detection of the format."""

import io
import random
from typing import Any

import schemathesis
from hypothesis import strategies as st
from PIL import ExifTags, Image

MODES_BY_FORMAT = {"JPEG": ["RGB", "L", "CMYK"], "PNG": ["RGB", "RGBA", "L", "LA", "P", "1", "I;16"]}
# The boundaries are those of a tile of the blur check, of a thumbnail and of a stored photo.
SIDES_PIXELS = st.sampled_from([1, 2, 31, 32, 400, 401, 1600, 1601]) | st.integers(1, 2000)


@st.composite
def generate_image_file(draw: st.DrawFn) -> bytes:
    image_format = draw(st.sampled_from(list(MODES_BY_FORMAT)))
    pattern = Image.frombytes("RGB", (8, 8), random.Random(draw(st.integers())).randbytes(8 * 8 * 3))
    image = pattern.resize((draw(SIDES_PIXELS), draw(SIDES_PIXELS)), Image.Resampling.NEAREST)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = draw(st.integers(0, 9))
    file = io.BytesIO()
    image.convert(draw(st.sampled_from(MODES_BY_FORMAT[image_format]))).save(
        file, image_format, exif=exif, progressive=draw(st.booleans()), subsampling=draw(st.integers(0, 2))
    )
    return file.getvalue()


@st.composite
def generate_corrupt_file(draw: st.DrawFn) -> bytes:
    """Truncates an image file, or replaces one of its bytes."""
    content = draw(generate_image_file())
    index = draw(st.integers(0, len(content) - 1))
    return content[:index] + draw(
        st.just(b"") | st.integers(0, 255).map(lambda byte: bytes([byte]) + content[index + 1 :])
    )


@schemathesis.hook.apply_to(operation_id="uploadMedia")
def flatmap_body(_context: schemathesis.HookContext, body: Any) -> st.SearchStrategy[Any]:  # noqa: ANN401
    if not isinstance(body, dict) or "file" not in body:
        return st.just(body)
    return (generate_image_file() | generate_corrupt_file()).map(lambda content: {**body, "file": content})
