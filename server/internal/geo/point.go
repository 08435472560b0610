// Package geo locates the postcodes of metropolitan France and measures distances.
package geo

import "math"

const earthRadiusKm = 6371.0088

// Point is a WGS 84 position in decimal degrees.
type Point struct {
	Lat, Lng float64
}

// CalculateDistanceKm returns the great-circle distance between a and b.
func CalculateDistanceKm(a, b Point) float64 {
	sinLat := math.Sin(toRadians(b.Lat-a.Lat) / 2)
	sinLng := math.Sin(toRadians(b.Lng-a.Lng) / 2)
	haversine := sinLat*sinLat + math.Cos(toRadians(a.Lat))*math.Cos(toRadians(b.Lat))*sinLng*sinLng
	// Rounding can raise haversine above 1 for antipodal points.
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// CalculateBoundingBox returns the corners of the smallest box that contains every point within
// radiusKm of center. The box is a prefilter: its corners are farther than radiusKm. It spans all
// longitudes when the circle contains a pole or crosses the antimeridian.
func CalculateBoundingBox(center Point, radiusKm float64) (southWest, northEast Point) {
	angularRadius := radiusKm / earthRadiusKm
	south := center.Lat - toDegrees(angularRadius)
	north := center.Lat + toDegrees(angularRadius)
	if south <= -90 || north >= 90 {
		return Point{Lat: max(south, -90), Lng: -180}, Point{Lat: min(north, 90), Lng: 180}
	}

	lngOffset := toDegrees(math.Asin(math.Sin(angularRadius) / math.Cos(toRadians(center.Lat))))
	west, east := center.Lng-lngOffset, center.Lng+lngOffset
	if west < -180 || east > 180 {
		west, east = -180, 180
	}
	return Point{Lat: south, Lng: west}, Point{Lat: north, Lng: east}
}

func (p Point) isInside(southWest, northEast Point) bool {
	return p.Lat >= southWest.Lat && p.Lat <= northEast.Lat &&
		p.Lng >= southWest.Lng && p.Lng <= northEast.Lng
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

func toDegrees(radians float64) float64 { return radians * 180 / math.Pi }
