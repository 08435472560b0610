"""MobileNetV2 as a multi-scale feature extractor."""

from typing import NamedTuple

import torch
from torch import nn
from torch.nn import functional

from .pretrained import ConvolutionWeights


class FeatureMaps(NamedTuple):
    """The last expansion layer at strides 8 and 16, and the final layer at stride 32."""

    stride_8: torch.Tensor
    stride_16: torch.Tensor
    stride_32: torch.Tensor


FEATURE_CHANNELS = (192, 576, 1280)


class Convolution(nn.Module):
    """A pretrained convolution with TensorFlow's "same" padding, for inputs of even size."""

    def __init__(self, weights: ConvolutionWeights, *, has_activation: bool = True) -> None:
        super().__init__()
        self.weight = nn.Parameter(weights.weight.clone())
        self.bias = nn.Parameter(weights.bias.clone())
        self.stride = weights.stride
        self.groups = weights.groups
        self.padding = weights.weight.shape[-1] // 2 if weights.stride == 1 else 0
        self.has_activation = has_activation

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        if self.stride == 2:
            inputs = functional.pad(inputs, (0, 1, 0, 1))
        outputs = functional.conv2d(inputs, self.weight, self.bias, self.stride, self.padding, groups=self.groups)
        return functional.relu6(outputs, inplace=True) if self.has_activation else outputs


class InvertedResidual(nn.Module):
    """A MobileNetV2 block. It returns its output and its expansion layer's activations."""

    def __init__(
        self, expansion: ConvolutionWeights, depthwise: ConvolutionWeights, projection: ConvolutionWeights
    ) -> None:
        super().__init__()
        self.expansion = Convolution(expansion)
        self.depthwise = Convolution(depthwise)
        self.projection = Convolution(projection, has_activation=False)
        self.has_shortcut = depthwise.stride == 1 and expansion.weight.shape[1] == projection.weight.shape[0]

    def forward(self, inputs: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        expanded = self.expansion(inputs)
        outputs = self.projection(self.depthwise(expanded))
        return (inputs + outputs if self.has_shortcut else outputs), expanded


class Backbone(nn.Module):
    """Maps NCHW images with values from -1 to 1, and sides that are multiples of 32, to feature maps."""

    def __init__(self, convolutions: list[ConvolutionWeights]) -> None:
        super().__init__()
        # The stem convolution stands in for the expansion layer that block 0 lacks.
        self.blocks = nn.ModuleList(
            InvertedResidual(*convolutions[index : index + 3]) for index in range(0, len(convolutions) - 1, 3)
        )
        self.final = Convolution(convolutions[-1])

    def forward(self, images: torch.Tensor) -> FeatureMaps:
        outputs = images
        expansions = []
        for index, block in enumerate(self.blocks):
            outputs, expanded = block(outputs)
            if index in (6, 13):
                expansions.append(expanded)
        return FeatureMaps(*expansions, self.final(outputs))
