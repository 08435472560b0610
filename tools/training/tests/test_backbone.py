import torch

from galbe_training.backbone import Convolution
from galbe_training.pretrained import ConvolutionWeights


def test_unfreezing_leaves_the_output_unchanged() -> None:
    torch.manual_seed(0)
    layer = Convolution(ConvolutionWeights(torch.randn(8, 3, 3, 3) / 4, torch.randn(8), stride=2, groups=1))
    inputs = torch.randn(4, 3, 16, 16)
    expected = layer(inputs)

    layer.unfreeze(inputs)

    torch.testing.assert_close(layer.eval()(inputs), expected, atol=1e-4, rtol=0)
