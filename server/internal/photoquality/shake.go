package photoquality

import (
	"math"
	"slices"

	"github.com/samber/lo"
)

const (
	directionCount = 12
	// minimumSteepness is the share of a tile's contrast that a sharp edge climbs in one pixel.
	minimumSteepness = 0.21
	// contrastOffset keeps the noise of a flat tile from counting as a sharp edge.
	contrastOffset = 20

	minimumDetailContrast = 60
	// minimumDetailVariance is the squared gradient that a detailed tile has in every direction. A
	// straight edge or a reflection has none along itself.
	minimumDetailVariance = 0.25
	// minimumDetailedTileShare is the evidence needed, since a sharp scratch on a smooth panel has no
	// edge across its own direction either.
	minimumDetailedTileShare = 0.25
)

type vector struct{ x, y float64 }

var directions = lo.Times(directionCount, func(index int) vector {
	sin, cos := math.Sincos(math.Pi * float64(index) / directionCount)
	return vector{cos, sin}
})

// isShaken reports a photo with much detail in which one direction crosses no sharp edge. Camera shake
// leaves the edges parallel to it sharp, which is why measureSharpness misses it.
func isShaken(plane lumaPlane) bool {
	tiles := plane.listTiles()
	sharpTileCounts, detailedTileCount := make([]int, directionCount), 0
	gradients := make([]vector, tileSidePixels*tileSidePixels)
	for _, tile := range tiles {
		contrast := readGradients(plane, tile, gradients)
		if contrast >= minimumDetailContrast && measureMinimumVariance(gradients) >= minimumDetailVariance {
			detailedTileCount++
		}
		for index, direction := range directions {
			if sharpTileCounts[index] < sharpTileCount && hasSlope(gradients, direction, minimumSteepness*(contrast+contrastOffset)) {
				sharpTileCounts[index]++
			}
		}
		if slices.Min(sharpTileCounts) == sharpTileCount {
			return false
		}
	}
	return detailedTileCount >= minimumEdgeTileCount && float64(detailedTileCount) >= minimumDetailedTileShare*float64(len(tiles))
}

// readGradients fills gradients with the Sobel gradient of each pixel of a tile, in levels per pixel,
// and returns the range of its levels.
func readGradients(plane lumaPlane, tile int, gradients []vector) (contrast float64) {
	const sobelWeight = 8
	lowest, highest := plane.levels[tile], plane.levels[tile]
	for y := range tileSidePixels {
		start := tile + y*plane.width - 1
		above, row, below := plane.levels[start-plane.width:], plane.levels[start:], plane.levels[start+plane.width:]
		for x := range tileSidePixels {
			lowest, highest = min(lowest, row[x+1]), max(highest, row[x+1])
			gradients[y*tileSidePixels+x] = vector{
				x: float64(above[x+2]-above[x]+2*(row[x+2]-row[x])+below[x+2]-below[x]) / sobelWeight,
				y: float64(below[x]-above[x]+2*(below[x+1]-above[x+1])+below[x+2]-above[x+2]) / sobelWeight,
			}
		}
	}
	return float64(highest - lowest)
}

// measureMinimumVariance returns the smaller eigenvalue of the structure tensor of gradients.
func measureMinimumVariance(gradients []vector) float64 {
	var xx, xy, yy float64
	for _, gradient := range gradients {
		xx, xy, yy = xx+gradient.x*gradient.x, xy+gradient.x*gradient.y, yy+gradient.y*gradient.y
	}
	return ((xx+yy)/2 - math.Hypot((xx-yy)/2, xy)) / float64(len(gradients))
}

func hasSlope(gradients []vector, direction vector, minimumSlope float64) bool {
	return slices.ContainsFunc(gradients, func(gradient vector) bool {
		return math.Abs(gradient.x*direction.x+gradient.y*direction.y) >= minimumSlope
	})
}
