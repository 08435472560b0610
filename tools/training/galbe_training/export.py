"""Writes the ONNX file that the server embeds."""

import io
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, compose, helper, numpy_helper
from torch import nn

# Opset 18 introduced antialiasing in Resize.
OPSET_VERSION = 18


def export_model(model: nn.Module, input_size: int, output_names: tuple[str, ...], output_path: Path) -> None:
    """Exports `model`, which takes a uint8 batch of shape (1, input_size, input_size, 3), behind a resize step.

    The file's input, `pixels`, is an RGB image of any size, of shape (1, height, width, 3).
    """
    buffer = io.BytesIO()
    torch.onnx.export(
        model.eval(),
        (torch.zeros(1, input_size, input_size, 3, dtype=torch.uint8),),
        buffer,
        input_names=["resized_pixels"],
        output_names=list(output_names),
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    network = onnx.load_from_string(buffer.getvalue())
    resize = _build_resize_model(input_size, network.ir_version)
    merged = compose.merge_models(resize, network, io_map=[("resized_pixels", "resized_pixels")])
    onnx.checker.check_model(merged)
    onnx.save(merged, output_path)


def _build_resize_model(input_size: int, ir_version: int) -> onnx.ModelProto:
    """ONNX's antialiased linear resize is the filter that Pillow's BILINEAR applies in training."""
    shape = [1, input_size, input_size, 3]
    graph = helper.make_graph(
        [helper.make_node("Resize", ["pixels", "", "", "sizes"], ["resized_pixels"], mode="linear", antialias=1)],
        "resize",
        [helper.make_tensor_value_info("pixels", TensorProto.UINT8, [1, "height", "width", 3])],
        [helper.make_tensor_value_info("resized_pixels", TensorProto.UINT8, shape)],
        [numpy_helper.from_array(np.array(shape, dtype=np.int64), "sizes")],
    )
    return helper.make_model(graph, ir_version=ir_version, opset_imports=[helper.make_opsetid("", OPSET_VERSION)])
