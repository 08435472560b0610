package vision

import (
	"image"
	"math"
)

const (
	// minimumPeakProbability is the damage probability below which nothing is marked.
	minimumPeakProbability = 0.6
	// extentFraction is the share of the peak's probability that a cell needs to join its region.
	extentFraction = 0.8
	// centreSharpness scales the logits that weight the cells when locating a region's centre.
	centreSharpness = 12
	// minimumRegionSide keeps the mark around a small damage visible on a phone.
	minimumRegionSide = 0.08
)

// heatMap is a square grid of damage logits over the photo, row by row.
type heatMap struct {
	logits []float32
	side   int
}

func newHeatMap(logits []float32) heatMap {
	return heatMap{logits: logits, side: int(math.Sqrt(float64(len(logits))))}
}

// findRegion returns a rectangle centred on the strongest damage and as large as the connected cells
// around it, or nil when no cell is probably damaged.
func (h heatMap) findRegion() *Region {
	peakIndex := findMaximumIndex(h.logits)
	peak := image.Pt(peakIndex%h.side, peakIndex/h.side)
	if h.getProbability(peak) < minimumPeakProbability {
		return nil
	}

	var bounds image.Rectangle
	var weightSum, weightedX, weightedY float64
	for _, cell := range h.findConnectedCells(peak, extentFraction*h.getProbability(peak)) {
		bounds = bounds.Union(image.Rect(cell.X, cell.Y, cell.X+1, cell.Y+1))
		weight := math.Exp(centreSharpness * (h.getLogit(cell) - h.getLogit(peak)))
		weightSum += weight
		weightedX += weight * (float64(cell.X) + 0.5)
		weightedY += weight * (float64(cell.Y) + 0.5)
	}

	side := float64(h.side)
	x0, x1 := centreInterval(weightedX/weightSum/side, float64(bounds.Dx())/side)
	y0, y1 := centreInterval(weightedY/weightSum/side, float64(bounds.Dy())/side)
	return &Region{X0: x0, Y0: y0, X1: x1, Y1: y1}
}

// findConnectedCells returns the cells of at least minimumProbability that share edges with start.
func (h heatMap) findConnectedCells(start image.Point, minimumProbability float64) []image.Point {
	grid := image.Rect(0, 0, h.side, h.side)
	cells := []image.Point{start}
	visited := map[image.Point]bool{start: true}
	for index := 0; index < len(cells); index++ {
		for _, offset := range []image.Point{{-1, 0}, {1, 0}, {0, -1}, {0, 1}} {
			neighbour := cells[index].Add(offset)
			if neighbour.In(grid) && !visited[neighbour] && h.getProbability(neighbour) >= minimumProbability {
				visited[neighbour] = true
				cells = append(cells, neighbour)
			}
		}
	}
	return cells
}

func (h heatMap) getLogit(cell image.Point) float64 {
	return float64(h.logits[cell.Y*h.side+cell.X])
}

func (h heatMap) getProbability(cell image.Point) float64 {
	return 1 / (1 + math.Exp(-h.getLogit(cell)))
}

// centreInterval returns an interval of the given length around centre, shortened on both sides to fit in 0..1.
func centreInterval(centre, length float64) (start, end float64) {
	halfLength := min(max(length, minimumRegionSide)/2, centre, 1-centre)
	return centre - halfLength, centre + halfLength
}
