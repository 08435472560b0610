"""Summarises the cross-validated predictions."""

from collections.abc import Collection

from .calibration import Predictions
from .manifest import DAMAGE_TYPES, Photo


def format_report(predictions: Predictions, photos: list[Photo], unseen_sources: Collection[str]) -> str:
    outcomes: dict[str, list[bool]] = {}

    def record_outcome(measure: str, is_success: bool) -> None:
        outcomes.setdefault(measure, []).append(bool(is_success))

    for photo, vehicle_score, type_probabilities, confidence, severities in zip(photos, *predictions, strict=True):
        damage_type = DAMAGE_TYPES[type_probabilities.argmax()]
        if photo.damage_types:
            is_correct = damage_type in photo.damage_types
            record_outcome("Type correct", is_correct)
            record_outcome("Confident", confidence >= 0.5)
            record_outcome("Damaged cars accepted", vehicle_score >= 0)
            if confidence >= 0.5:
                record_outcome("Type correct when confident", is_correct)
            if photo.source in unseen_sources:
                record_outcome("Type correct on an unseen source", is_correct)
        if photo.primary_type == "dent":
            record_outcome("Dents called dents", damage_type == "dent")
        if photo.severity:
            record_outcome("Severity correct", severities.argmax() + 1 == photo.severity)
        if photo.is_undamaged:
            record_outcome("Undamaged cars not confident", confidence < 0.5)
        if not photo.is_vehicle:
            record_outcome("Non-vehicles refused", vehicle_score < 0)
    return "\n".join(
        f"{measure}: {sum(values) / len(values):.1%} ({sum(values)}/{len(values)})"
        for measure, values in sorted(outcomes.items())
    )
