package photoquality

import (
	"math"
	"slices"
)

const (
	// coarseStepPixels is the distance at which a blurred edge still has most of its contrast.
	coarseStepPixels = 4
	// minimumEdgeContrast keeps tiles that hold only noise or smooth shading from being judged.
	minimumEdgeContrast = 8
	// noiseVariance is the fine curvature that rounding and JPEG compression leave in a blurred tile.
	noiseVariance = 2
	// minimumEdgeTileCount is the evidence needed to call a direction blurred.
	minimumEdgeTileCount = 8
	// sharpTileCount is the number of tiles that must be sharp, which one short scratch crosses.
	sharpTileCount = 3
)

// measureSharpness returns the score of the worst of four directions.
func measureSharpness(plane lumaPlane) float64 {
	sharpness := 1.0
	for _, offset := range []int{1, plane.width, plane.width + 1, plane.width - 1} {
		sharpness = min(sharpness, measureDirection(plane, offset))
	}
	return sharpness
}

// measureDirection returns the score of the sharpest tiles along offset, the index distance between
// neighbouring pixels. One sharp scratch is thus enough, on a panel that is otherwise smooth.
func measureDirection(plane lumaPlane, offset int) float64 {
	var scores []float64
	for _, tile := range plane.listTiles() {
		if coarse := measureCurvature(plane, tile, offset*coarseStepPixels); coarse >= minimumEdgeContrast {
			fine := measureCurvature(plane, tile, offset)
			scores = append(scores, math.Sqrt(max(0, fine*fine-noiseVariance))/coarse)
		}
	}
	if len(scores) < minimumEdgeTileCount {
		return 1
	}
	slices.Sort(scores)
	return scores[len(scores)-sharpTileCount]
}

// measureCurvature returns the root mean square of a tile's second differences at offset.
func measureCurvature(plane lumaPlane, tile, offset int) float64 {
	var sum float32
	for y := range tileSidePixels {
		start := tile + y*plane.width
		for index := start; index < start+tileSidePixels; index++ {
			difference := plane.levels[index-offset] - 2*plane.levels[index] + plane.levels[index+offset]
			sum += difference * difference
		}
	}
	return math.Sqrt(float64(sum) / (tileSidePixels * tileSidePixels))
}
