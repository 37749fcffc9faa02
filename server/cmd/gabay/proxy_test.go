package main

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards TCP connections to PostgreSQL, and simulates its outage.
type databaseProxy struct {
	databaseURL string
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password),
		Host: listener.Addr().String(), Path: config.Database,
	}
	proxy := &databaseProxy{databaseURL: proxyURL.String()}
	t.Cleanup(func() {
		listener.Close()
		proxy.setDown(true)
	})
	go func() {
		for {
			clientConnection, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(clientConnection, network, address)
		}
	}()
	return proxy
}

func (proxy *databaseProxy) forward(clientConnection net.Conn, network, address string) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	if proxy.isDown {
		clientConnection.Close()
		return
	}
	databaseConnection, err := net.Dial(network, address)
	if err != nil {
		clientConnection.Close()
		return
	}
	proxy.connections = append(proxy.connections, clientConnection, databaseConnection)
	copyAndClose := func(target, source net.Conn) {
		_, _ = io.Copy(target, source)
		target.Close()
	}
	go copyAndClose(clientConnection, databaseConnection)
	go copyAndClose(databaseConnection, clientConnection)
}

// setDown(true) cuts every connection and refuses new ones.
func (proxy *databaseProxy) setDown(isDown bool) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.isDown = isDown
	if isDown {
		for _, connection := range proxy.connections {
			connection.Close()
		}
		proxy.connections = nil
	}
}
