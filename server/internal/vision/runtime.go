package vision

import (
	"errors"
	"fmt"
	"sync"

	ort "github.com/yalue/onnxruntime_go"
)

// ONNX Runtime's environment is global to the process, and lives until the process exits.
var (
	runtimeMutex      sync.Mutex
	loadedLibraryPath string
)

func initializeRuntime(libraryPath string) error {
	if libraryPath == "" {
		return errors.New("load ONNX Runtime: libraryPath is empty")
	}
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if loadedLibraryPath == libraryPath {
		return nil
	}
	if loadedLibraryPath != "" {
		return fmt.Errorf("load ONNX Runtime from %q: already loaded from %q", libraryPath, loadedLibraryPath)
	}

	ort.SetSharedLibraryPath(libraryPath)
	if err := ort.InitializeEnvironment(); err != nil {
		return fmt.Errorf("load ONNX Runtime from %q: %w", libraryPath, err)
	}
	loadedLibraryPath = libraryPath
	if err := ort.DisableTelemetry(); err != nil {
		return fmt.Errorf("disable ONNX Runtime telemetry: %w", err)
	}
	return nil
}

// createSession returns a session that runs on the calling thread, so that callers control parallelism.
func createSession(onnxData []byte) (*ort.DynamicAdvancedSession, error) {
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, err
	}
	defer func() { _ = options.Destroy() }()
	if err := errors.Join(options.SetIntraOpNumThreads(1), options.SetInterOpNumThreads(1)); err != nil {
		return nil, err
	}
	return ort.NewDynamicAdvancedSessionWithONNXData(onnxData, inputNames, outputNames, options)
}

// destroyValues frees the native memory of values, skipping those that a failed run left nil.
func destroyValues(values []ort.Value) {
	for _, value := range values {
		if value != nil {
			_ = value.Destroy()
		}
	}
}
