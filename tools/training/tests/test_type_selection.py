import torch
from factories import create_photo

from galbe_training.manifest import DAMAGE_TYPES
from galbe_training.type_selection import TypeSelection

SCRATCH = create_photo(damage_types=("scratch",), primary_type="scratch")
SCRATCHED_DENT = create_photo(damage_types=("dent", "scratch"), primary_type="dent")


def select_type(feature: float) -> str:
    """Fits on one feature, which is 1 for a scratched dent and -1 for a scratch."""
    selection = TypeSelection(torch.tensor([[1.0], [-1.0]] * 100), [SCRATCHED_DENT, SCRATCH] * 100)
    return DAMAGE_TYPES[selection(torch.tensor([[feature]])).argmax()]


def test_dent_wins_over_the_scratch_on_it() -> None:
    assert select_type(1.0) == "dent"


def test_scratch_alone_stays_a_scratch() -> None:
    assert select_type(-1.0) == "scratch"
