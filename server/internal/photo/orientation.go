package photo

import (
	"image"
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// orientation is a value of the EXIF Orientation tag.
type orientation uint16

const upright orientation = 1

// The rotations of package imaging are anticlockwise.
var transformationsByOrientation = map[orientation]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func newEXIFOrientationReader(imageFormat imagemeta.ImageFormat) func(io.ReadSeeker) orientation {
	return func(reader io.ReadSeeker) orientation {
		result := upright
		// Damaged metadata is no reason to refuse a photo, so the error is ignored.
		_, _ = imagemeta.Decode(imagemeta.Options{
			R:           reader,
			ImageFormat: imageFormat,
			Sources:     imagemeta.EXIF,
			ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
				return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
			},
			HandleTag: func(tag imagemeta.TagInfo) error {
				if value, ok := tag.Value.(uint16); ok {
					result = orientation(value)
				}
				return imagemeta.ErrStopWalking
			},
		})
		return result
	}
}

func applyOrientation(source image.Image, value orientation) image.Image {
	if transform, found := transformationsByOrientation[value]; found {
		return transform(source)
	}
	return source
}
