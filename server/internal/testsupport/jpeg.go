package testsupport

import (
	"encoding/binary"
	"image/color"
	"math/bits"
	"slices"

	"github.com/samber/lo"
)

// JPEGEncoding selects what image/jpeg can decode but not encode. No component is subsampled.
type JPEGEncoding struct {
	IsProgressive bool
	IsCMYK        bool
}

// GenerateJPEG returns the picture of GenerateImage, for sides that are multiples of 16. Every block
// has one colour, so the file holds only DC coefficients and a large one takes no pixel buffer.
func GenerateJPEG(width, height int, encoding JPEGEncoding) []byte {
	samplesByQuadrant := lo.Map(QuadrantColors[:], func(quadrant color.RGBA, _ int) []byte { return encoding.convertColor(quadrant) })
	componentCount := byte(len(samplesByQuadrant[0]))
	frame := []byte{8, byte(height >> 8), byte(height), byte(width >> 8), byte(width), componentCount}
	scan := []byte{componentCount}
	for id := range componentCount {
		frame = append(frame, id+1, 0x11, 0) // Sampling 1x1, quantisation table 0.
		scan = append(scan, id+1, 0)         // Huffman tables 0.
	}
	scan = append(scan, 0, lo.Ternary[byte](encoding.IsProgressive, 0, 63), 0) // The range of coefficients.

	var entropy entropyWriter
	previous := slices.Repeat([]byte{128}, int(componentCount))
	for y := 0; y < height; y += 8 {
		for x := 0; x < width; x += 8 {
			samples := samplesByQuadrant[2*(2*y/height)+2*x/width]
			for index, sample := range samples {
				entropy.writeBlock(int(sample)-int(previous[index]), !encoding.IsProgressive)
			}
			previous = samples
		}
	}
	entropy.writeBits(0x7F, 7) // Pads the last byte.

	return slices.Concat(
		[]byte{0xFF, 0xD8},
		lo.Ternary(encoding.IsCMYK, encodeSegment(0xEE, []byte("Adobe\x00\x64\x00\x00\x00\x00\x00")), nil),
		// A quantiser of 8 makes a DC coefficient equal to its block's sample minus 128.
		encodeSegment(0xDB, append([]byte{0}, slices.Repeat([]byte{8}, 64)...)),
		encodeSegment(lo.Ternary[byte](encoding.IsProgressive, 0xC2, 0xC0), frame),
		// The DC table codes each magnitude category in 4 bits, and the AC table the end of a block in 1.
		encodeSegment(0xC4, slices.Concat([]byte{0x00, 0, 0, 0, 9}, make([]byte, 12), lo.RangeFrom[byte](0, 9))),
		encodeSegment(0xC4, slices.Concat([]byte{0x10, 1}, make([]byte, 15), []byte{0})),
		encodeSegment(0xDA, scan), entropy.content,
		[]byte{0xFF, 0xD9},
	)
}

func (e JPEGEncoding) convertColor(source color.RGBA) []byte {
	if e.IsCMYK {
		c, m, y, k := color.RGBToCMYK(source.R, source.G, source.B)
		return []byte{^c, ^m, ^y, ^k} // Adobe stores ink inverted.
	}
	y, cb, cr := color.RGBToYCbCr(source.R, source.G, source.B)
	return []byte{y, cb, cr}
}

func encodeSegment(marker byte, content []byte) []byte {
	const lengthFieldLength = 2
	return append(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(lengthFieldLength+len(content))), content...)
}

type entropyWriter struct {
	content         []byte
	pendingBits     uint
	pendingBitCount int
}

func (w *entropyWriter) writeBlock(difference int, hasEndOfBlock bool) {
	category := bits.Len(uint(max(difference, -difference)))
	w.writeBits(category, 4)
	w.writeBits(lo.Ternary(difference < 0, difference-1, difference), category)
	if hasEndOfBlock {
		w.writeBits(0, 1)
	}
}

// writeBits appends the low bitCount bits of value.
func (w *entropyWriter) writeBits(value, bitCount int) {
	w.pendingBits = w.pendingBits<<bitCount | uint(value)&(1<<bitCount-1)
	for w.pendingBitCount += bitCount; w.pendingBitCount >= 8; w.pendingBitCount -= 8 {
		next := byte(w.pendingBits >> (w.pendingBitCount - 8))
		w.content = append(w.content, next)
		if next == 0xFF {
			w.content = append(w.content, 0) // Byte stuffing tells data from a marker.
		}
	}
}
