"""Trains the damage recognition model on the train split of a manifest, and writes it as an ONNX file."""

import argparse
import logging
from pathlib import Path

import torch
from joblib import Parallel, delayed

from .averaging import average_networks
from .calibration import Calibration
from .ensemble import Ensemble, Scores
from .export import ServingModel, export_model
from .folds import Fold, load_holdout_images, split_folds
from .inference import compute_global_features, compute_outputs, concatenate_rows
from .manifest import Photo, read_manifest
from .network import DamageNetwork
from .pretrained import load_pretrained_convolutions
from .report import format_report
from .runs import RUNS, Run, train_fold_networks

DEFAULT_UNSEEN_SOURCES = ["car_scratch", "rust_and_scratch"]

logger = logging.getLogger(__name__)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m galbe_training", description=__doc__)
    parser.add_argument("manifest", type=Path)
    parser.add_argument("--output", type=Path, required=True, help="the ONNX file to write")
    parser.add_argument("--exclude-source", action="append", default=[], help="a source to ignore; repeatable")
    parser.add_argument(
        "--unseen-source",
        action="append",
        help=f"a source that one fold holds out entirely; repeatable (default: {', '.join(DEFAULT_UNSEEN_SOURCES)})",
    )
    parser.add_argument("--trial-steps", type=int, help="for a quick trial: one run of this many steps per fold")
    parser.add_argument("--jobs", type=int, default=3, help="processes that train at the same time")
    parser.add_argument("--checkpoint-directory", type=Path, help="where finished runs are saved and reused")
    parser.add_argument(
        "--cache-directory",
        type=Path,
        default=Path.home() / ".cache" / "galbe-training",
        help="where the pretrained backbone is downloaded",
    )
    return parser.parse_args()


def configure_process() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # Subnormal gradients slow CPU training down.
    torch.set_flush_denormal(True)


def select_training_photos(photos: list[Photo], excluded_sources: list[str]) -> list[Photo]:
    # A misspelt name would silently keep photos that must not be used.
    if unknown_sources := set(excluded_sources) - {photo.source for photo in photos}:
        raise SystemExit(f"--exclude-source names {sorted(unknown_sources)}, which the manifest does not have")
    return [photo for photo in photos if photo.split == "train" and photo.source not in excluded_sources]


def combine_networks(networks: list[DamageNetwork], photos: list[Photo]) -> tuple[DamageNetwork, Ensemble]:
    network = average_networks(networks, photos)
    features = compute_global_features(network, (photo.load_image() for photo in photos))
    return network, Ensemble(features, photos)


def score_holdout(networks: list[DamageNetwork], fold: Fold) -> Scores:
    network, ensemble = combine_networks(networks, fold.training_photos)
    return ensemble(compute_outputs(network, load_holdout_images(fold.holdout_photos)))


def main() -> None:
    arguments = parse_arguments()
    configure_process()
    photos = select_training_photos(read_manifest(arguments.manifest), arguments.exclude_source)
    unseen_sources = arguments.unseen_source or DEFAULT_UNSEEN_SOURCES
    folds = split_folds(photos, unseen_sources)
    parallel = Parallel(arguments.jobs, initializer=configure_process)
    runs = [Run(arguments.trial_steps, allows_transpose=False)] if arguments.trial_steps else RUNS
    convolutions = load_pretrained_convolutions(arguments.cache_directory)
    fold_networks = train_fold_networks(folds, runs, convolutions, parallel, arguments.checkpoint_directory)

    # Calibration uses held-out scores only, since a network is overconfident on its own training photos.
    scores = concatenate_rows(parallel(map(delayed(score_holdout), fold_networks, folds)))
    holdout_photos = [photo for fold in folds for photo in fold.holdout_photos]
    calibration = Calibration(scores, holdout_photos)
    logger.info("cross-validation:\n%s", format_report(calibration(scores), holdout_photos, unseen_sources))

    network, ensemble = combine_networks([network for networks in fold_networks for network in networks], photos)
    export_model(ServingModel(network, ensemble, calibration), arguments.output)
    logger.info("wrote %s", arguments.output)


if __name__ == "__main__":
    main()
