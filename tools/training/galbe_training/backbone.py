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
    """A pretrained convolution with TensorFlow's "same" padding, for inputs of even size. It starts frozen."""

    def __init__(self, weights: ConvolutionWeights, *, has_activation: bool = True) -> None:
        super().__init__()
        self.weight = nn.Parameter(weights.weight.clone(), requires_grad=False)
        self.bias: nn.Parameter | None = nn.Parameter(weights.bias.clone(), requires_grad=False)
        self.normalization: nn.Module = nn.Identity()
        self.stride = weights.stride
        self.groups = weights.groups
        self.padding = weights.weight.shape[-1] // 2 if weights.stride == 1 else 0
        self.has_activation = has_activation

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        outputs = self.normalization(self._convolve(inputs))
        return functional.relu6(outputs, inplace=True) if self.has_activation else outputs

    @torch.no_grad()
    def unfreeze(self, inputs: torch.Tensor) -> None:
        """Makes the layer trainable, restoring the batch normalisation that was folded into it.

        The statistics come from `inputs`, and the layer's function is unchanged. Each filter is scaled to a root
        mean square of 1, so that one learning rate suits every layer.
        """
        scale = self.weight.square().mean((1, 2, 3)).sqrt().clamp(min=1e-8)
        bias, self.bias = self.bias, None
        self.weight.div_(scale.view(-1, 1, 1, 1)).requires_grad_()
        variance, mean = torch.var_mean(self._convolve(inputs), dim=(0, 2, 3))
        self.normalization = nn.BatchNorm2d(len(scale), eps=1e-2, momentum=0.03)
        self.normalization.running_mean.copy_(mean)
        self.normalization.running_var.copy_(variance)
        self.normalization.weight.copy_(scale * (variance + self.normalization.eps).sqrt())
        self.normalization.bias.copy_(scale * mean + bias)

    def _convolve(self, inputs: torch.Tensor) -> torch.Tensor:
        if self.stride == 2:
            inputs = functional.pad(inputs, (0, 1, 0, 1))
        return functional.conv2d(inputs, self.weight, self.bias, self.stride, self.padding, groups=self.groups)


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
    """Maps RGB images from 0 to 255, of shape (batch, height, width, 3), to features. Sides are multiples of 32."""

    def __init__(self, convolutions: list[ConvolutionWeights]) -> None:
        super().__init__()
        # The stem convolution stands in for the expansion layer that block 0 lacks.
        self.blocks = nn.ModuleList(
            InvertedResidual(*convolutions[index : index + 3]) for index in range(0, len(convolutions) - 1, 3)
        )
        self.final = Convolution(convolutions[-1])

    def forward(self, pixels: torch.Tensor) -> FeatureMaps:
        outputs = pixels.permute(0, 3, 1, 2).float() / 127.5 - 1
        expansions = []
        for index, block in enumerate(self.blocks):
            outputs, expanded = block(outputs)
            if index in (6, 13):
                expansions.append(expanded)
        return FeatureMaps(*expansions, self.final(outputs))

    @torch.no_grad()
    def unfreeze(self, first_block: int, pixels: torch.Tensor) -> None:
        """Makes the layers from `first_block` on trainable, with statistics measured on the sample batch `pixels`."""
        layers = [layer for layer in self.blocks[first_block:].modules() if isinstance(layer, Convolution)]
        hooks = [
            layer.register_forward_pre_hook(lambda layer, inputs: layer.unfreeze(*inputs))
            for layer in [*layers, self.final]
        ]
        self(pixels)
        for hook in hooks:
            hook.remove()
