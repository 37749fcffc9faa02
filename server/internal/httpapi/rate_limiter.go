package httpapi

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"gabayhalal/server/api"
)

const (
	// burstMinutes is generous because carriers put many users behind one address.
	burstMinutes     = 5
	maxClientCount   = 50_000
	ipv6SubnetLength = 64
)

// rateLimiter keeps a token bucket for each recently seen client address.
type rateLimiter struct {
	requestsPerMinute int
	buckets           *lru.Cache[netip.Addr, *rate.Limiter]
	now               func() time.Time
}

func newRateLimiter(requestsPerMinute int, now func() time.Time) (*rateLimiter, error) {
	buckets, err := lru.New[netip.Addr, *rate.Limiter](maxClientCount)
	return &rateLimiter{requestsPerMinute, buckets, now}, err
}

func (limiter *rateLimiter) limitRate(c *gin.Context) {
	if !limiter.getBucket(getClientKey(c)).AllowN(limiter.now(), 1) {
		tokenInterval := time.Minute / time.Duration(limiter.requestsPerMinute)
		abortAsUnavailable(c, api.ErrorCodeRateLimited, "Too many submissions came from this address.", tokenInterval)
	}
}

func (limiter *rateLimiter) getBucket(clientKey netip.Addr) *rate.Limiter {
	if bucket, isKnown := limiter.buckets.Get(clientKey); isKnown {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Limit(limiter.requestsPerMinute)/60, limiter.requestsPerMinute*burstMinutes)
	if concurrentBucket, isKnown, _ := limiter.buckets.PeekOrAdd(clientKey, bucket); isKnown {
		return concurrentBucket
	}
	return bucket
}

// getClientKey returns the client's IPv4 address or IPv6 subnet, since one IPv6
// subscriber controls a whole subnet. Unparsable addresses share the zero key.
func getClientKey(c *gin.Context) netip.Addr {
	address, _ := netip.ParseAddr(c.ClientIP())
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6SubnetLength).Masked().Addr()
	}
	return address
}
