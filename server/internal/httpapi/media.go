package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"mime/multipart"
	"net/http"
	"syscall"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/vision"
)

const (
	// maxFormMemoryBytes is the size above which an upload waits in a temporary file.
	maxFormMemoryBytes    = 1 << 20
	storageFullRetryDelay = time.Minute
)

func (s *Server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	uploaded, err := s.uploadPhoto(ctx, request.Body)
	if isStorageFull(err) {
		s.Logger.ErrorContext(ctx, "storage full", "error", err)
		return nil, &problem.Error{Code: problem.StorageFull, Detail: "no space is left for photos", RetryAfter: storageFullRetryDelay}
	}
	if err != nil {
		return nil, err
	}
	return api.UploadMedia201JSONResponse(encodePhoto(uploaded)), nil
}

func (s *Server) uploadPhoto(ctx context.Context, body *multipart.Reader) (media.Photo, error) {
	form, err := readUploadForm(body)
	if err != nil {
		return media.Photo{}, err
	}
	defer form.RemoveAll()
	if fields := validateUploadForm(form); len(fields) > 0 {
		return media.Photo{}, problem.NewValidationError(fields...)
	}
	file, err := form.File["file"][0].Open()
	if err != nil {
		return media.Photo{}, fmt.Errorf("open uploaded file: %w", err)
	}
	defer file.Close()
	return s.Media.UploadPhoto(ctx, auth.GetCaller(ctx), media.Purpose(form.Value["purpose"][0]), file)
}

// isStorageFull covers a full file system, an exhausted quota and a limit on file size.
func isStorageFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG)
}

func (s *Server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	size := media.Size(lo.FromPtrOr(request.Params.Size, api.GetMediaParamsSizeFull))
	content, err := s.Media.OpenPhoto(ctx, auth.GetCaller(ctx), request.Key, size)
	if err != nil {
		return nil, err
	}
	cacheControl := "private, max-age=3600"
	if content.IsPublic {
		cacheControl = "public, max-age=3600"
	}
	return api.GetMedia200ImageJpegResponse{
		Body:          content.ReadCloser,
		ContentLength: content.ByteCount,
		Headers:       api.GetMedia200ResponseHeaders{CacheControl: &cacheControl},
	}, nil
}

func readUploadForm(reader *multipart.Reader) (*multipart.Form, error) {
	form, err := reader.ReadForm(maxFormMemoryBytes)
	if err == nil {
		return form, nil
	}
	if _, found := errors.AsType[*http.MaxBytesError](err); found {
		return nil, problem.Errorf(problem.MediaTooLarge, "file size exceeds maximum %d bytes", photo.MaxFileBytes)
	}
	if _, found := errors.AsType[*fs.PathError](err); found {
		return nil, fmt.Errorf("write upload to temporary file: %w", err)
	}
	return nil, problem.Errorf(problem.ValidationFailed, "decode multipart body: %v", err)
}

func validateUploadForm(form *multipart.Form) []problem.FieldError {
	var fields []problem.FieldError
	if len(form.File["file"]) == 0 {
		fields = append(fields, problem.FieldError{Field: "file", Code: problem.FieldRequired})
	}
	if purposes := form.Value["purpose"]; len(purposes) == 0 {
		fields = append(fields, problem.FieldError{Field: "purpose", Code: problem.FieldRequired})
	} else if !api.MediaPurpose(purposes[0]).Valid() {
		fields = append(fields, problem.FieldError{Field: "purpose", Code: problem.FieldInvalid})
	}
	return fields
}

func encodePhoto(stored media.Photo) api.Photo {
	return api.Photo{
		Key:           stored.Key,
		URL:           "/media/" + stored.Key.String(),
		Width:         stored.Width,
		Height:        stored.Height,
		Region:        convertOptional(lo.FromPtr(stored.Prediction).Region, encodeRegion),
		QualityIssues: lo.Ternary(len(stored.QualityIssues) > 0, new(enum.Convert[api.QualityIssue](stored.QualityIssues)), nil),
	}
}

func encodeRegion(region vision.Region) api.Region {
	return api.Region{X0: region.X0, Y0: region.Y0, X1: region.X1, Y1: region.Y1}
}
