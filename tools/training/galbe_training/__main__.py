"""Trains the damage recognition model on the train split of a manifest, and writes it as an ONNX file."""

import argparse
import logging
from pathlib import Path

import torch

from .calibration import Calibration
from .ensemble import Ensemble
from .export import ServingModel, export_model
from .holdout import format_holdout_report, load_holdout_images, split_holdout
from .inference import run_network
from .manifest import Photo, read_manifest
from .network import DamageNetwork
from .pretrained import ConvolutionWeights, load_pretrained_convolutions
from .training import train_network

DEFAULT_UNSEEN_SOURCES = ["car_scratch"]

logger = logging.getLogger(__name__)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m galbe_training", description=__doc__)
    parser.add_argument("manifest", type=Path)
    parser.add_argument("--output", type=Path, required=True, help="the ONNX file to write")
    parser.add_argument("--exclude-source", action="append", default=[], help="a source to ignore; repeatable")
    parser.add_argument(
        "--unseen-source",
        action="append",
        help=f"a source that the calibration network does not see; repeatable (default: {DEFAULT_UNSEEN_SOURCES[0]})",
    )
    parser.add_argument("--steps", type=int, default=2100, help="training steps of the final network")
    parser.add_argument("--calibration-steps", type=int, default=1300, help="training steps of the calibration network")
    parser.add_argument(
        "--cache-directory",
        type=Path,
        default=Path.home() / ".cache" / "galbe-training",
        help="where the pretrained backbone is downloaded",
    )
    return parser.parse_args()


def select_training_photos(photos: list[Photo], excluded_sources: list[str]) -> list[Photo]:
    # A misspelt name would silently keep photos that must not be used.
    if unknown_sources := set(excluded_sources) - {photo.source for photo in photos}:
        raise SystemExit(f"--exclude-source names {sorted(unknown_sources)}, which the manifest does not have")
    return [photo for photo in photos if photo.split == "train" and photo.source not in excluded_sources]


def train_ensemble(
    photos: list[Photo], convolutions: list[ConvolutionWeights], step_count: int
) -> tuple[DamageNetwork, Ensemble]:
    logger.info("training on %d photos", len(photos))
    network = train_network(photos, convolutions, step_count)
    outputs = run_network(network, (photo.load_image() for photo in photos))
    return network, Ensemble(outputs.global_features, photos)


def fit_calibration(
    photos: list[Photo], unseen_sources: list[str], convolutions: list[ConvolutionWeights], step_count: int
) -> Calibration:
    """Trains a network without the holdout, since the final network's scores on its own photos are overconfident."""
    training_photos, holdout_photos = split_holdout(photos, unseen_sources)
    network, ensemble = train_ensemble(training_photos, convolutions, step_count)
    scores = ensemble(run_network(network, load_holdout_images(holdout_photos)))
    calibration = Calibration(scores, holdout_photos)
    logger.info("holdout results:\n%s", format_holdout_report(calibration(scores), holdout_photos, unseen_sources))
    return calibration


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # Subnormal gradients slow CPU training down.
    torch.set_flush_denormal(True)

    photos = select_training_photos(read_manifest(arguments.manifest), arguments.exclude_source)
    convolutions = load_pretrained_convolutions(arguments.cache_directory)
    unseen_sources = arguments.unseen_source or DEFAULT_UNSEEN_SOURCES
    calibration = fit_calibration(photos, unseen_sources, convolutions, arguments.calibration_steps)
    network, ensemble = train_ensemble(photos, convolutions, arguments.steps)
    export_model(ServingModel(network, ensemble, calibration), arguments.output)
    logger.info("wrote %s", arguments.output)


if __name__ == "__main__":
    main()
