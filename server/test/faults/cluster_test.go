package faults_test

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testdb"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

// cluster is two processes behind a proxy, with a circle that Olga organizes. The embedded Server
// gives it the usual clients.
type cluster struct {
	*testserver.Server
	proxy
	smtp        *smtpServer
	environment []string
	// leader was elected by River to schedule the periodic jobs.
	leader    *process
	organizer *testserver.Client
	circleID  uuid.UUID
}

func buildEnvironment(databaseURL string, smtp *smtpServer) []string {
	return []string{
		"DATABASE_URL=" + databaseURL + "&pool_max_conns=3", // All clusters fit PostgreSQL's default of 100 connections.
		"HTTP_ADDR=127.0.0.1:0",
		"PUBLIC_URL=https://thirdrow.example",
		"JWT_SECRET=test-secret-0123456789abcdefghijklmn",
		"SMTP_URL=smtp://" + smtp.Addr().String(),
		"MAIL_FROM=rides@example.com",
	}
}

func startCluster(t *testing.T) *cluster {
	databaseURL := testdb.CreateDatabase(t)
	pool, err := pgxpool.New(t.Context(), databaseURL+"&application_name=test")
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	c := &cluster{smtp: startSMTPServer(t)}
	c.Server = &testserver.Server{T: t, Pool: pool, Mailer: &c.smtp.inbox}
	c.environment = buildEnvironment(databaseURL, c.smtp)
	c.leader = c.startProcess(0)
	waitUntil(t, func() bool { return c.CountRows("river_leader") == 1 })
	c.startProcess(1)
	c.routeRequests(c.sendUntilAnswered)

	c.organizer = c.SignUp("Olga")
	c.circleID = c.organizer.CreateCircle("Northside")
	return c
}

func (c *cluster) startProcess(index int) *process {
	server := startProcess(c.T, c.environment)
	c.processes[index].Store(server)
	return server
}

// routeRequests passes the later requests of all clients to forwardRequest.
func (c *cluster) routeRequests(forwardRequest func(recordedRequest) recordedResponse) {
	proxyServer := httptest.NewServer(newProxyHandler(forwardRequest))
	c.T.Cleanup(proxyServer.Close)
	c.URL = proxyServer.URL
}

func (c *cluster) dropDatabaseConnections() {
	_, err := c.Pool.Exec(c.T.Context(), `select pg_terminate_backend(pid) from pg_stat_activity
		where datname = current_database() and usename = current_user and application_name <> 'test'`)
	require.NoError(c.T, err)
}

// holdLock runs a locking statement, and returns the function that releases its lock.
func (c *cluster) holdLock(statement string, arguments ...any) func() {
	transaction, err := c.Pool.Begin(c.T.Context())
	require.NoError(c.T, err)
	_, err = transaction.Exec(c.T.Context(), statement, arguments...)
	require.NoError(c.T, err)
	return func() { require.NoError(c.T, transaction.Rollback(c.T.Context())) }
}

// interruptWrite calls startWrite, and calls injectFault while a server is about to change the table.
func (c *cluster) interruptWrite(tableName string, startWrite, injectFault func()) {
	releaseLock := c.holdLock("lock table " + tableName + " in share mode")
	defer releaseLock()
	startWrite()
	waitUntil(c.T, func() bool {
		return c.CountRows("pg_stat_activity where datname = current_database() and wait_event = 'relation'") > 0
	})
	injectFault()
}

// buildEventTimes returns the fields of a one-hour event.
func buildEventTimes(start time.Time) JSON {
	return JSON{"start": start, "end": start.Add(time.Hour)}
}
