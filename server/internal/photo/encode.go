package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/sync/errgroup"
)

const (
	jpegQuality         = 85
	thumbnailSidePixels = 400
)

// Renditions are the JPEG files of one photo. They contain no metadata.
type Renditions struct {
	Full      []byte
	Thumbnail []byte
}

// Encode returns the renditions of an image that Source.Decode returned.
func Encode(source image.Image) (Renditions, error) {
	var renditions Renditions
	var group errgroup.Group
	group.Go(func() (err error) {
		renditions.Full, err = encodeJPEG(source)
		return err
	})
	group.Go(func() (err error) {
		renditions.Thumbnail, err = encodeJPEG(flattenImage(reduceImage(source, thumbnailSidePixels, thumbnailFilter)))
		return err
	})
	err := group.Wait()
	return renditions, err
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, source, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
