"""Trains the networks of every fold in parallel processes."""

import itertools
from pathlib import Path
from typing import NamedTuple

from joblib import Memory, Parallel, delayed

from .folds import Fold
from .network import DamageNetwork
from .pretrained import ConvolutionWeights
from .training import train_network


class Run(NamedTuple):
    step_count: int
    allows_transpose: bool


# Long runs locate damage better. Short runs on upright views tell its type better.
RUNS = 2 * [Run(step_count=900, allows_transpose=True)] + 2 * [Run(step_count=600, allows_transpose=False)]


def train_fold_networks(
    folds: list[Fold],
    runs: list[Run],
    convolutions: list[ConvolutionWeights],
    parallel: Parallel,
    checkpoint_directory: Path | None,
) -> list[list[DamageNetwork]]:
    """Returns one network per run for each fold. A run already saved in `checkpoint_directory` is not repeated."""
    train_or_load = delayed(Memory(checkpoint_directory, verbose=0).cache(train_network, ignore=["convolutions"]))
    networks = parallel(
        train_or_load(fold.training_photos, convolutions, run.step_count, seed, allows_transpose=run.allows_transpose)
        for seed, (run, fold) in enumerate(itertools.product(runs, folds))
    )
    return [networks[index :: len(folds)] for index in range(len(folds))]
