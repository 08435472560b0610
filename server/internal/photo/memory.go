package photo

import (
	"bufio"
	"encoding/binary"
	"image"
	"image/color"
	"io"
)

// rgbaBytesPerPixel is the least that a pixel is assumed to cost, which also covers resampling.
const rgbaBytesPerPixel = 4

const (
	jpegMarkerPrefix     = 0xFF
	jpegBaselineFrame    = 0xC0
	jpegProgressiveFrame = 0xC2
	jpegFirstRestart     = 0xD0
	jpegStartOfImage     = 0xD8
	// jpegCoefficientBytes is what image/jpeg keeps per sample between the scans of a progressive file.
	jpegCoefficientBytes = 4

	// heicBytesPerPixel was measured on a 48-megapixel file of 8 bits per sample.
	heicBytesPerPixel = 5

	pngBitDepthOffset  = 24
	pngInterlaceOffset = 28
)

// readJPEGBytesPerPixel reads the frame header, since image.Config tells neither the subsampling
// nor whether the file is progressive.
func readJPEGBytesPerPixel(file io.Reader, header image.Config) (float64, error) {
	marker, frame, err := readJPEGFrameHeader(bufio.NewReader(file))
	if err != nil {
		return 0, err
	}
	const firstSamplingOffset, componentLength = 7, 3
	blockCount, maxHorizontal, maxVertical := 0, 1, 1
	for offset := firstSamplingOffset; offset < len(frame); offset += componentLength {
		horizontal, vertical := int(frame[offset]>>4), int(frame[offset]&0x0F)
		blockCount, maxHorizontal, maxVertical = blockCount+horizontal*vertical, max(maxHorizontal, horizontal), max(maxVertical, vertical)
	}
	samplesPerPixel := float64(blockCount) / float64(maxHorizontal*maxVertical)

	bytesPerPixel := samplesPerPixel
	if marker == jpegProgressiveFrame {
		bytesPerPixel += jpegCoefficientBytes * samplesPerPixel
	}
	// These are decoded as planes, then copied into an interleaved image.
	if header.ColorModel == color.CMYKModel || header.ColorModel == color.RGBAModel {
		bytesPerPixel += rgbaBytesPerPixel
	}
	return bytesPerPixel, nil
}

// readJPEGFrameHeader returns the first frame's marker and content. Like image/jpeg, it skips stray
// bytes and restart markers between segments.
func readJPEGFrameHeader(reader *bufio.Reader) (marker byte, content []byte, err error) {
	for previous := byte(0); ; previous = marker {
		if marker, err = reader.ReadByte(); err != nil {
			return 0, nil, err
		}
		hasSegment := marker != 0 && marker != jpegMarkerPrefix && (marker < jpegFirstRestart || marker > jpegStartOfImage)
		if previous != jpegMarkerPrefix || !hasSegment {
			continue
		}
		content, err = readJPEGSegment(reader)
		if err != nil || marker >= jpegBaselineFrame && marker <= jpegProgressiveFrame {
			return marker, content, err
		}
	}
}

func readJPEGSegment(reader io.Reader) ([]byte, error) {
	const lengthFieldLength = 2
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return nil, err
	}
	content := make([]byte, max(int(length)-lengthFieldLength, 0))
	_, err := io.ReadFull(reader, content)
	return content, err
}

// readPNGBytesPerPixel assumes four channels, since a later tRNS chunk gives any colour type that many.
func readPNGBytesPerPixel(file io.Reader, _ image.Config) (float64, error) {
	var header [pngInterlaceOffset + 1]byte
	if _, err := io.ReadFull(file, header[:]); err != nil {
		return 0, err
	}
	bytesPerPixel := float64(rgbaBytesPerPixel)
	if header[pngBitDepthOffset] == 16 {
		bytesPerPixel *= 2
	}
	// Each pass of an interlaced file is decoded apart, then merged.
	if header[pngInterlaceOffset] != 0 {
		bytesPerPixel *= 2
	}
	return bytesPerPixel, nil
}

func getHEICBytesPerPixel(_ io.Reader, header image.Config) (float64, error) {
	if header.ColorModel == color.NRGBA64Model {
		return 2 * heicBytesPerPixel, nil
	}
	return heicBytesPerPixel, nil
}
