from factories import create_photo

from galbe_training.holdout import split_holdout


def test_duplicates_stay_on_one_side() -> None:
    photos = [create_photo(duplicate_group=str(index // 2)) for index in range(60)]

    training_groups, holdout_groups = ({photo.duplicate_group for photo in side} for side in split_holdout(photos, []))

    assert holdout_groups
    assert training_groups.isdisjoint(holdout_groups)


def test_unseen_source_is_held_out_entirely() -> None:
    photos = [create_photo(source="unseen", duplicate_group=str(index)) for index in range(30)]

    assert split_holdout(photos, ["unseen"]) == ([], photos)
