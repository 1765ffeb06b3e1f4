package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies a uuid.UUID's 16 bytes. Without it, pgx converts each one to text and back
// through the database/sql interfaces.
type uuidCodec struct{ pgtype.UUIDCodec }

func (codec uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return codec.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

func (codec uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return codec.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

func (binaryUUIDPlan) Scan(source []byte, target any) error {
	return target.(*uuid.UUID).Scan(source)
}
