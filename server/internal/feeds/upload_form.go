package feeds

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/url"
	"os"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/httpserver"
)

// These limits and maxFeedBytes bound the size of a form.
const (
	maxPartCount  = 128
	maxFieldBytes = 256
)

var errMalformedForm = apperror.NewInvalidInput("The file didn’t arrive in one piece. Please upload it again.")

// uploadForm collects the parts of a multipart body, which can come in any order.
type uploadForm struct {
	// values holds the file's name under "file".
	values    url.Values
	spoolFile *os.File
}

// readUploadForm spools the file to disk while it arrives, so that a slow upload holds no memory.
func readUploadForm(reader *multipart.Reader) (Upload, error) {
	spoolFile, err := os.CreateTemp("", "thirdrow-upload-")
	if err != nil {
		return Upload{}, fmt.Errorf("create spool file: %w", err)
	}
	defer os.Remove(spoolFile.Name())
	defer spoolFile.Close()

	form := uploadForm{values: url.Values{}, spoolFile: spoolFile}
	for range maxPartCount {
		part, err := reader.NextPart()
		if err == io.EOF { // A wrapped io.EOF means a truncated body.
			return form.buildUpload()
		}
		if err != nil {
			return Upload{}, fmt.Errorf("read form: %.200s: %w", err.Error(), errMalformedForm)
		}
		if err := form.addPart(part); err != nil {
			return Upload{}, err
		}
	}
	return Upload{}, fmt.Errorf("form has %d parts or more: %w", maxPartCount, errMalformedForm)
}

func (form uploadForm) addPart(part *multipart.Part) error {
	name := part.FormName()
	if name != "kidIds" && form.values.Has(name) {
		return fmt.Errorf("field %.100q is repeated: %w", name, errMalformedForm)
	}
	if name == "file" {
		form.values.Add(name, part.FileName())
		return form.spoolPart(part)
	}
	value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes+1))
	if err != nil || len(value) > maxFieldBytes {
		return fmt.Errorf("field %.100q is truncated or exceeds %d bytes: %w", name, maxFieldBytes, errMalformedForm)
	}
	form.values.Add(name, string(value))
	return nil
}

func (form uploadForm) spoolPart(part *multipart.Part) error {
	byteCount, err := io.Copy(form.spoolFile, io.LimitReader(part, maxFeedBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write spool file: %w", err)
	}
	if err != nil {
		return fmt.Errorf("file is truncated after %d bytes: %w", byteCount, errMalformedForm)
	}
	if byteCount > maxFeedBytes {
		return fmt.Errorf("file exceeds %d bytes: %w", maxFeedBytes, errFeedTooLarge)
	}
	return nil
}

func (form uploadForm) buildUpload() (Upload, error) {
	if err := httpserver.ValidateForm("UploadFeedInput", form.values); err != nil {
		return Upload{}, err
	}
	body, err := os.ReadFile(form.spoolFile.Name())
	if err != nil {
		return Upload{}, fmt.Errorf("read spool file: %w", err)
	}
	upload := Upload{
		FeedID: uuid.MustParse(form.values.Get("id")), Color: form.values.Get("color"),
		FileName: form.values.Get("file"), Body: body,
	}
	for _, kidID := range form.values["kidIds"] {
		upload.KidIDs = append(upload.KidIDs, uuid.MustParse(kidID))
	}
	return upload, nil
}
