package photo

import (
	"image"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/bep/imagemeta"
	"github.com/gabriel-vasile/mimetype"
	"github.com/gen2brain/h265/heic"
)

// format is an accepted image format.
type format struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	// readOrientation returns the transformation that remains to be applied after decode.
	readOrientation func(io.ReadSeeker) orientation
	// readBytesPerPixel returns the memory that decode allocates for each pixel.
	readBytesPerPixel func(io.Reader, image.Config) (float64, error)
}

var (
	jpegFormat = format{jpeg.DecodeConfig, jpeg.Decode, newEXIFOrientationReader(imagemeta.JPEG), readJPEGBytesPerPixel}
	pngFormat  = format{png.DecodeConfig, png.Decode, newEXIFOrientationReader(imagemeta.PNG), readPNGBytesPerPixel}
	// A HEIC file repeats in EXIF the rotation of its container, which decodeHEIC has applied.
	heicFormat = format{heic.DecodeConfig, decodeHEIC, func(io.ReadSeeker) orientation { return upright }, getHEICBytesPerPixel}
)

var formatsByMediaType = map[string]format{
	"image/jpeg":          jpegFormat,
	"image/png":           pngFormat,
	"image/heic":          heicFormat,
	"image/heic-sequence": heicFormat,
	"image/heif":          heicFormat,
}

// findFormat also tries the parents of mediaType, so that an animated PNG is read as a PNG.
func findFormat(mediaType *mimetype.MIME) (format, bool) {
	for ; mediaType != nil; mediaType = mediaType.Parent() {
		if match, found := formatsByMediaType[mediaType.String()]; found {
			return match, true
		}
	}
	return format{}, false
}

func decodeHEIC(reader io.Reader) (image.Image, error) {
	return heic.Decode(reader, heic.Options{AutoRotate: true, FrameSizeLimit: MaxPixelCount})
}
