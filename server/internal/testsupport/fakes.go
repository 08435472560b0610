package testsupport

import (
	"image"
	"sync"
	"time"

	"galbe.fr/server/internal/vision"
)

// FakeClock stands still until a test moves it.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the clock's time.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward.
func (c *FakeClock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// FakeClassifier gives every image the result that a test last set: at first, a scratch of
// severity 2 with confidence 0.9.
type FakeClassifier struct {
	mutex      sync.Mutex
	prediction vision.Prediction
	err        error
}

// Classify returns the set result.
func (c *FakeClassifier) Classify(image.Image) (vision.Prediction, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.prediction, c.err
}

// SetPrediction makes Classify succeed with prediction.
func (c *FakeClassifier) SetPrediction(prediction vision.Prediction) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.prediction, c.err = prediction, nil
}

// SetError makes Classify fail with err.
func (c *FakeClassifier) SetError(err error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.err = err
}

// ClassifierFunc adapts a function to vision.Classifier.
type ClassifierFunc func(image.Image) (vision.Prediction, error)

// Classify calls f.
func (f ClassifierFunc) Classify(photo image.Image) (vision.Prediction, error) {
	return f(photo)
}

// NewPrediction returns the prediction for a vehicle with the given damage.
func NewPrediction(damageType vision.DamageType, severity int, confidence float64) vision.Prediction {
	return vision.Prediction{
		IsVehicle:         true,
		DamageType:        damageType,
		Severity:          severity,
		Confidence:        confidence,
		TypeProbabilities: map[vision.DamageType]float64{damageType: confidence},
	}
}
