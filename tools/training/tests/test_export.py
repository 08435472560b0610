import numpy as np
import onnxruntime
from PIL import Image

from galbe_training.export import build_resize_model
from galbe_training.inference import INPUT_SIZE


def test_exported_resize_matches_the_training_resize() -> None:
    pixels = np.random.default_rng(0).integers(0, 256, (600, 800, 3), dtype=np.uint8)
    expected = np.asarray(Image.fromarray(pixels).resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BILINEAR))

    session = onnxruntime.InferenceSession(build_resize_model(ir_version=8).SerializeToString())
    (actual,) = session.run(None, {"pixels": pixels[None]})

    np.testing.assert_allclose(actual[0].astype(int), expected, atol=1)
