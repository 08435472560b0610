package vision_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math/rand/v2"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/vision"
)

func loadModel(tb testing.TB) *vision.Model {
	tb.Helper()
	libraryPath := os.Getenv("ONNXRUNTIME_LIBRARY")
	require.NotEmpty(tb, libraryPath, "ONNXRUNTIME_LIBRARY must be the path of the ONNX Runtime shared library")
	model, err := vision.NewModel(libraryPath)
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, model.Close()) })
	return model
}

func classifyPhoto(t *testing.T, photo image.Image) vision.Prediction {
	t.Helper()
	prediction, err := loadModel(t).Classify(photo)
	require.NoError(t, err)
	return prediction
}

// generateGradient returns a smooth image whose appearance does not depend on its size.
func generateGradient(width, height int) *image.RGBA {
	gradient := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			gradient.SetRGBA(x, y, color.RGBA{uint8(255 * x / width), uint8(255 * y / height), 120, 255})
		}
	}
	return gradient
}

// generateDocument returns a white page with lines of black, letter-sized marks.
func generateDocument() *image.RGBA {
	random := rand.New(rand.NewPCG(1, 2))
	page := image.NewRGBA(image.Rect(0, 0, 600, 800))
	draw.Draw(page, page.Rect, image.White, image.Point{}, draw.Src)
	for y := 60; y < 740; y += 28 {
		lineEnd := 300 + random.IntN(240)
		for x := 50; x < lineEnd; x += 7 + random.IntN(6) {
			draw.Draw(page, image.Rect(x, y+random.IntN(6), x+2+random.IntN(4), y+14), image.Black, image.Point{}, draw.Src)
		}
	}
	return page
}

func convertToYCbCr(tb testing.TB, photo image.Image) image.Image {
	tb.Helper()
	var encoded bytes.Buffer
	require.NoError(tb, jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: 100}))
	decoded, err := jpeg.Decode(&encoded)
	require.NoError(tb, err)
	return decoded
}

func TestClassifyRefusesADocument(t *testing.T) {
	assert.False(t, classifyPhoto(t, generateDocument()).IsVehicle)
}

func TestClassifyHasLowConfidenceWithoutDamage(t *testing.T) {
	assert.Less(t, classifyPhoto(t, generateDocument()).Confidence, 0.5)
}

func TestClassifyMarksNoRegionWithoutDamage(t *testing.T) {
	assert.Nil(t, classifyPhoto(t, generateGradient(640, 480)).Region)
}

func TestClassifyReturnsADistributionOverEveryDamageType(t *testing.T) {
	probabilities := classifyPhoto(t, generateGradient(640, 480)).TypeProbabilities

	sum := 0.0
	for _, damageType := range []vision.DamageType{
		vision.Scratch, vision.Dent, vision.Crack, vision.BrokenGlass, vision.Paint, vision.Other,
	} {
		require.Contains(t, probabilities, damageType)
		sum += probabilities[damageType]
	}
	assert.InDelta(t, 1, sum, 1e-4)
}

func TestClassifyReportsTheMostProbableType(t *testing.T) {
	prediction := classifyPhoto(t, generateGradient(640, 480))

	for damageType, probability := range prediction.TypeProbabilities {
		assert.GreaterOrEqual(t, prediction.TypeProbabilities[prediction.DamageType], probability, damageType)
	}
}

func TestClassifyReturnsASeverityForEveryImageSize(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {1600, 1}, {3, 1600}, {320, 320}, {1600, 1600}} {
		t.Run(size.String(), func(t *testing.T) {
			assert.Contains(t, []int{1, 2, 3}, classifyPhoto(t, generateGradient(size.X, size.Y)).Severity)
		})
	}
}

func TestClassifyDoesNotDependOnResolution(t *testing.T) {
	expected := classifyPhoto(t, generateGradient(800, 600))
	actual := classifyPhoto(t, generateGradient(1600, 1200))

	assert.InDeltaMapValues(t, expected.TypeProbabilities, actual.TypeProbabilities, 0.05)
}

func TestClassifyDoesNotDependOnColorModel(t *testing.T) {
	photo := generateDocument()

	expected := classifyPhoto(t, photo)
	actual := classifyPhoto(t, convertToYCbCr(t, photo))

	assert.InDeltaMapValues(t, expected.TypeProbabilities, actual.TypeProbabilities, 0.05)
}

func TestClassifyRejectsAnEmptyImage(t *testing.T) {
	_, err := loadModel(t).Classify(image.NewRGBA(image.Rectangle{}))

	assert.ErrorContains(t, err, "empty")
}

func TestConcurrentCallsMatchSequentialCalls(t *testing.T) {
	model := loadModel(t)

	var group sync.WaitGroup
	for _, photo := range []image.Image{generateDocument(), generateGradient(640, 480), generateGradient(90, 160)} {
		expected := classifyPhoto(t, photo)
		group.Go(func() {
			for range 4 {
				actual, err := model.Classify(photo)
				assert.NoError(t, err)
				assert.Equal(t, expected, actual)
			}
		})
	}
	group.Wait()
}

func TestClassifyFailsAfterClose(t *testing.T) {
	model := loadModel(t)
	require.NoError(t, model.Close())

	_, err := model.Classify(generateDocument())

	assert.ErrorIs(t, err, vision.ErrClosed)
}

func TestCloseLeavesOtherModelsUsable(t *testing.T) {
	model := loadModel(t)
	require.NoError(t, loadModel(t).Close())

	_, err := model.Classify(generateDocument())

	assert.NoError(t, err)
}

func TestNewModelNamesAMissingLibrary(t *testing.T) {
	_, err := vision.NewModel("/missing/libonnxruntime.so")

	assert.ErrorContains(t, err, "/missing/libonnxruntime.so")
}

func BenchmarkClassify(b *testing.B) {
	model := loadModel(b)
	gradient := generateGradient(1600, 1200)
	for name, photo := range map[string]image.Image{"RGBA": gradient, "YCbCr": convertToYCbCr(b, gradient)} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				_, err := model.Classify(photo)
				require.NoError(b, err)
			}
		})
	}
}
