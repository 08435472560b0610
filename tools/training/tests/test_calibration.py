import torch
from factories import create_photo

from galbe_training.calibration import fit_severity, fit_vehicle_threshold


def test_vehicle_threshold_accepts_vehicles_when_scores_overlap() -> None:
    assert fit_vehicle_threshold(torch.full((10,), 1.0), torch.full((10,), 2.0)) <= 1


def test_severity_is_moderate_without_labels() -> None:
    features = torch.randn(3, 5)

    layer = fit_severity(features, [create_photo()] * 3)

    assert (layer(features).argmax(1) + 1).tolist() == [2, 2, 2]
