package vision

import (
	_ "embed"
	"errors"
	"fmt"
	"image"
	"slices"
	"sync"

	ort "github.com/yalue/onnxruntime_go"
)

//go:embed model.onnx
var modelData []byte

// damageTypes is in the order of the model's type_probabilities output.
var damageTypes = []DamageType{Scratch, Dent, Crack, BrokenGlass, Paint, Other}

// Indices of the model's outputs in outputNames.
const (
	vehicleScoreOutput = iota
	typeProbabilitiesOutput
	confidenceOutput
	severityProbabilitiesOutput
	heatMapOutput
)

var (
	inputNames  = []string{"pixels"}
	outputNames = []string{"vehicle_score", "type_probabilities", "confidence", "severity_probabilities", "heat_map"}
)

// ErrClosed is returned by Classify after Close.
var ErrClosed = errors.New("vision: model is closed")

// Model is the Classifier backed by the embedded network. It is safe for concurrent use, and each
// call to Classify runs on one thread.
type Model struct {
	// mutex keeps Close from freeing the session during an inference.
	mutex   sync.RWMutex
	session *ort.DynamicAdvancedSession
}

// NewModel loads the embedded network with the ONNX Runtime shared library at libraryPath.
// A process loads the library once, so every successful call must pass the same libraryPath.
func NewModel(libraryPath string) (*Model, error) {
	if err := initializeRuntime(libraryPath); err != nil {
		return nil, err
	}
	session, err := createSession(modelData)
	if err != nil {
		return nil, fmt.Errorf("create ONNX session: %w", err)
	}
	return &Model{session: session}, nil
}

// Classify recognises the damage in an upright photo of any size.
func (m *Model) Classify(photo image.Image) (Prediction, error) {
	if photo.Bounds().Empty() {
		return Prediction{}, fmt.Errorf("classify photo: bounds %v are empty", photo.Bounds())
	}
	outputs, err := m.runInference(photo)
	if err != nil {
		return Prediction{}, fmt.Errorf("classify photo: %w", err)
	}
	return decodeOutputs(outputs), nil
}

// Close waits for running inferences and frees the network. Further calls do nothing.
func (m *Model) Close() error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.session == nil {
		return nil
	}
	session := m.session
	m.session = nil
	if err := session.Destroy(); err != nil {
		return fmt.Errorf("destroy ONNX session: %w", err)
	}
	return nil
}

// runInference returns the values of each output in outputNames. The network resizes the photo
// itself, with the filter that training used.
func (m *Model) runInference(photo image.Image) ([][]float32, error) {
	m.mutex.RLock()
	defer m.mutex.RUnlock()
	if m.session == nil {
		return nil, ErrClosed
	}

	rgb := convertToRGB(photo)
	input, err := ort.NewTensor(ort.NewShape(1, int64(rgb.height), int64(rgb.width), 3), rgb.pixels)
	if err != nil {
		return nil, fmt.Errorf("create input tensor: %w", err)
	}
	inputs := []ort.Value{input}
	defer destroyValues(inputs)

	outputs := make([]ort.Value, len(outputNames))
	defer destroyValues(outputs)
	if err := m.session.Run(inputs, outputs); err != nil {
		return nil, fmt.Errorf("run ONNX session: %w", err)
	}

	values := make([][]float32, len(outputs))
	for index, output := range outputs {
		tensor, ok := output.(*ort.Tensor[float32])
		if !ok {
			return nil, fmt.Errorf("output %s is %T, expected a float32 tensor", outputNames[index], output)
		}
		values[index] = slices.Clone(tensor.GetData())
	}
	return values, nil
}

func decodeOutputs(outputs [][]float32) Prediction {
	typeProbabilities := make(map[DamageType]float64, len(damageTypes))
	for index, damageType := range damageTypes {
		typeProbabilities[damageType] = float64(outputs[typeProbabilitiesOutput][index])
	}
	return Prediction{
		IsVehicle:         outputs[vehicleScoreOutput][0] >= 0,
		DamageType:        damageTypes[findMaximumIndex(outputs[typeProbabilitiesOutput])],
		Severity:          findMaximumIndex(outputs[severityProbabilitiesOutput]) + 1,
		Confidence:        float64(outputs[confidenceOutput][0]),
		TypeProbabilities: typeProbabilities,
		Region:            newHeatMap(outputs[heatMapOutput]).findRegion(),
	}
}

func findMaximumIndex(values []float32) int {
	return slices.Index(values, slices.Max(values))
}
