// Package photo turns an uploaded file into an upright, opaque image of bounded size, and encodes it.
package photo

import (
	"bufio"
	"fmt"
	"image"
	"io"

	"github.com/gabriel-vasile/mimetype"

	"galbe.fr/server/internal/problem"
)

const (
	// MaxFileBytes is the size of the largest accepted file.
	MaxFileBytes = 10 << 20
	// MaxPixelCount is the area of the largest accepted image.
	MaxPixelCount = 64_000_000
	// MaxDecodingBytes bounds the memory of one image. A costly encoding, such as progressive JPEG,
	// reaches it with fewer than MaxPixelCount pixels.
	MaxDecodingBytes = MaxPixelCount * rgbaBytesPerPixel

	maxSidePixels = 1600
	// maxSourceSidePixels is JPEG's own limit. Resampling allocates per row and column, so an image
	// of 64 million by 1 pixels would cost far more than its area suggests.
	maxSourceSidePixels = 65535
)

// Source is a file whose format and dimensions are accepted, and which is not decoded yet.
type Source struct {
	PixelCount int64
	// DecodingBytes estimates the memory that Decode allocates.
	DecodingBytes int64

	file   io.ReaderAt
	size   int64
	format format
}

// File is the content of a photo, such as an *os.File or a multipart.File.
type File interface {
	io.ReaderAt
	io.Seeker
}

// Inspect checks the size, format and dimensions of a file without decoding its pixels.
// Errors: MediaTooLarge, MediaUnsupported.
func Inspect(file File) (Source, error) {
	size, err := file.Seek(0, io.SeekEnd)
	if err != nil {
		return Source{}, fmt.Errorf("read file size: %w", err)
	}
	if size > MaxFileBytes {
		return Source{}, problem.Errorf(problem.MediaTooLarge, "file size %d exceeds maximum %d bytes", size, MaxFileBytes)
	}
	source := Source{file: file, size: size}
	mediaType, err := mimetype.DetectReader(source.newReader())
	if err != nil {
		return Source{}, fmt.Errorf("read file: %w", err)
	}
	var found bool
	if source.format, found = findFormat(mediaType); !found {
		return Source{}, problem.Errorf(problem.MediaUnsupported, "content type %s is not JPEG, HEIC or PNG", mediaType)
	}

	header, err := source.format.decodeConfig(source.newReader())
	if err != nil {
		return Source{}, problem.Errorf(problem.MediaUnsupported, "decode image header: %v", err)
	}
	source.PixelCount = int64(header.Width) * int64(header.Height)
	if source.PixelCount == 0 {
		return Source{}, problem.Errorf(problem.MediaUnsupported, "image size %dx%d is empty", header.Width, header.Height)
	}
	if source.PixelCount > MaxPixelCount || max(header.Width, header.Height) > maxSourceSidePixels {
		return Source{}, problem.Errorf(problem.MediaTooLarge, "image size %dx%d exceeds maximum %d pixels or %d a side",
			header.Width, header.Height, MaxPixelCount, maxSourceSidePixels)
	}
	bytesPerPixel, err := source.format.readBytesPerPixel(source.newReader(), header)
	if err != nil {
		return Source{}, problem.Errorf(problem.MediaUnsupported, "read image encoding: %v", err)
	}
	source.DecodingBytes = int64(max(bytesPerPixel, rgbaBytesPerPixel) * float64(source.PixelCount))
	if source.DecodingBytes > MaxDecodingBytes {
		return Source{}, problem.Errorf(problem.MediaTooLarge, "decoding memory %d of image size %dx%d exceeds maximum %d bytes",
			source.DecodingBytes, header.Width, header.Height, MaxDecodingBytes)
	}
	return source, nil
}

// Decode returns the image upright, opaque and at most 1600 px on its long side.
// Errors: MediaUnsupported, for a truncated or corrupt file.
func (s Source) Decode() (image.Image, error) {
	decoded, err := s.format.decode(bufio.NewReader(s.newReader()))
	if err != nil {
		return nil, problem.Errorf(problem.MediaUnsupported, "decode image: %v", err)
	}
	// Reducing first leaves fewer pixels to rotate.
	reduced := reduceImage(decoded, maxSidePixels, photoFilter)
	return flattenImage(applyOrientation(reduced, s.format.readOrientation(s.newReader()))), nil
}

func (s Source) newReader() *io.SectionReader {
	return io.NewSectionReader(s.file, 0, s.size)
}
