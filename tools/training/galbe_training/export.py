"""Writes the ONNX file that the server embeds."""

import io
from pathlib import Path

import numpy as np
import onnx
import onnxslim
import torch
from onnx import TensorProto, compose, helper, numpy_helper
from torch import nn

from .calibration import Calibration, Predictions
from .ensemble import Ensemble
from .heat_map import merge_heat_maps
from .inference import INPUT_SIZE, run_passes
from .network import DamageNetwork

# Opset 18 introduced antialiasing in Resize.
OPSET_VERSION = 18
# The order must match `outputNames` in server/internal/vision.
OUTPUT_NAMES = (*Predictions._fields, "heat_map")


class ServingModel(nn.Module):
    """Maps resized pixels to the outputs in OUTPUT_NAMES. The heat map holds the logits of any damage."""

    def __init__(self, network: DamageNetwork, ensemble: Ensemble, calibration: Calibration) -> None:
        super().__init__()
        self.network = network
        self.ensemble = ensemble
        self.calibration = calibration

    def forward(self, pixels: torch.Tensor) -> tuple[torch.Tensor, ...]:
        outputs = run_passes(self.network, pixels)
        return *self.calibration(self.ensemble(outputs)), merge_heat_maps(outputs.overview.heat_maps)


def export_model(model: ServingModel, output_path: Path) -> None:
    """Exports `model` behind a resize step. The file's input is a uint8 RGB image of shape (1, height, width, 3)."""
    buffer = io.BytesIO()
    torch.onnx.export(
        model.eval(),
        (torch.zeros(1, INPUT_SIZE, INPUT_SIZE, 3, dtype=torch.uint8),),
        buffer,
        input_names=["resized_pixels"],
        output_names=list(OUTPUT_NAMES),
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    # Folding each Pad into its Conv saves a fifth of the inference time.
    network = onnxslim.slim(onnx.load_from_string(buffer.getvalue()))
    merge_equal_initializers(network.graph)
    resize = build_resize_model(network.ir_version)
    merged = compose.merge_models(resize, network, io_map=[("resized_pixels", "resized_pixels")])
    onnx.checker.check_model(merged)
    onnx.save(merged, output_path)


def merge_equal_initializers(graph: onnx.GraphProto) -> None:
    """Keeps one copy of each weight. The exporter writes one per pass, and onnxslim merges only small tensors."""
    kept_names: dict[tuple[int, tuple[int, ...], bytes], str] = {}
    replacements = {}
    for tensor in list(graph.initializer):
        key = (tensor.data_type, tuple(tensor.dims), numpy_helper.to_array(tensor).tobytes())
        if kept_names.setdefault(key, tensor.name) != tensor.name:
            replacements[tensor.name] = kept_names[key]
            graph.initializer.remove(tensor)
    for node in graph.node:
        node.input[:] = [replacements.get(name, name) for name in node.input]


def build_resize_model(ir_version: int) -> onnx.ModelProto:
    """ONNX's antialiased linear resize is the filter that Pillow's BILINEAR applies in training."""
    shape = [1, INPUT_SIZE, INPUT_SIZE, 3]
    resize = helper.make_node(
        "Resize", ["pixels", "", "", "sizes"], ["resized_pixels"], mode="linear", antialias=1, exclude_outside=1
    )
    graph = helper.make_graph(
        [resize],
        "resize",
        [helper.make_tensor_value_info("pixels", TensorProto.UINT8, [1, "height", "width", 3])],
        [helper.make_tensor_value_info("resized_pixels", TensorProto.UINT8, shape)],
        [numpy_helper.from_array(np.array(shape, dtype=np.int64), "sizes")],
    )
    return helper.make_model(graph, ir_version=ir_version, opset_imports=[helper.make_opsetid("", OPSET_VERSION)])
