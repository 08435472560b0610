"""Fits logistic regressions and returns them as layers that can be exported."""

from collections.abc import Sequence

import numpy as np
import torch
from sklearn.linear_model import LogisticRegression
from torch import nn

ABSENT_CLASS_LOGIT = -10.0


def fit_classifier(
    features: torch.Tensor, labels: Sequence[int | None], class_count: int, inverse_regularization: float
) -> nn.Linear:
    """Returns a layer that maps `features` to one logit per class. Rows whose label is None are ignored."""
    indices = [index for index, label in enumerate(labels) if label is not None]
    known_labels = [int(labels[index]) for index in indices]
    classes = sorted(set(known_labels))
    weight = np.zeros((class_count, features.shape[1]))
    bias = np.full(class_count, ABSENT_CLASS_LOGIT)
    bias[classes] = 0

    if len(classes) > 1:
        values = features.numpy()
        mean, deviation = values.mean(0), values.std(0) + 0.01
        regression = LogisticRegression(C=inverse_regularization, max_iter=500)
        regression.fit((values[indices] - mean) / deviation, known_labels)
        # For two classes, scikit-learn returns the second one's coefficients only.
        fitted_classes = classes[1:] if len(classes) == 2 else classes
        weight[fitted_classes] = regression.coef_ / deviation
        bias[fitted_classes] = regression.intercept_ - weight[fitted_classes] @ mean
    return _build_linear(torch.tensor(weight), torch.tensor(bias))


def fit_binary_classifiers(
    features: torch.Tensor, label_columns: Sequence[Sequence[bool | None]], inverse_regularization: float
) -> nn.Linear:
    """Returns a layer that maps `features` to the log-odds of each column of labels."""
    layers = [fit_classifier(features, labels, 2, inverse_regularization) for labels in label_columns]
    return _build_linear(
        torch.stack([layer.weight[1] - layer.weight[0] for layer in layers]),
        torch.stack([layer.bias[1] - layer.bias[0] for layer in layers]),
    )


def _build_linear(weight: torch.Tensor, bias: torch.Tensor) -> nn.Linear:
    layer = nn.Linear(weight.shape[1], weight.shape[0])
    layer.load_state_dict({"weight": weight, "bias": bias})
    return layer.requires_grad_(False)
