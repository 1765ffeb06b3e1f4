package testserver

import (
	"context"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// CountRows counts rows that no route exposes. fromClause is a table name, with an optional "where".
func (s *Server) CountRows(fromClause string) int {
	s.T.Helper()
	var rowCount int
	require.NoError(s.T, s.Pool.QueryRow(s.T.Context(), "select count(*) from "+fromClause).Scan(&rowCount))
	return rowCount
}

// ReadTables returns the rows of every table but ignoredTables, as text.
func (s *Server) ReadTables(ignoredTables ...string) (rowsByTable map[string]string) {
	s.T.Helper()
	require.NoError(s.T, s.Pool.QueryRow(s.T.Context(), `
		select json_object_agg(tablename, query_to_xml(format('select t::text from %I t order by 1', tablename), false, true, ''))
		from pg_tables where schemaname = 'public'`).Scan(&rowsByTable))
	for _, tableName := range ignoredTables {
		delete(rowsByTable, tableName)
	}
	return rowsByTable
}

// CountQueries returns the number of SQL statements that the server ran during action.
func (s *Server) CountQueries(action func()) int {
	countBefore := s.queryCounter.count.Load()
	action()
	return int(s.queryCounter.count.Load() - countBefore)
}

type queryCounter struct{ count atomic.Int64 }

func (counter *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	counter.count.Add(1)
	return ctx
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
