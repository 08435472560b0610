from factories import create_photo

from galbe_training.folds import split_folds

PHOTOS = [create_photo(duplicate_group=str(index // 2), severity=index % 2 + 1) for index in range(60)]


def test_duplicates_stay_on_one_side() -> None:
    for fold in split_folds(PHOTOS, []):
        training_groups, holdout_groups = ({photo.duplicate_group for photo in side} for side in fold)

        assert training_groups.isdisjoint(holdout_groups)


def test_each_photo_is_held_out_once() -> None:
    holdout_photos = [photo for fold in split_folds(PHOTOS, []) for photo in fold.holdout_photos]

    assert sorted(holdout_photos, key=PHOTOS.index) == PHOTOS


def test_unseen_source_is_held_out_entirely_by_one_fold() -> None:
    folds = split_folds(PHOTOS, ["another", PHOTOS[0].source])

    assert [fold.holdout_photos for fold in folds] == [[], PHOTOS, []]
