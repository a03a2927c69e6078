// The signature check of `vario verify`, for CIVL's Open Validation Server. That server runs
// only 32-bit Windows console programs that need no runtime, which TypeScript cannot give.
package main

import (
	"bytes"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"os"
	"os/signal"
	"regexp"
)

// Set by build.ts, through the linker.
var maker, keyHex string

// The states and codes of CIVL's "IGC Vali changes".
const (
	passed     = "PASSED,1"
	failed     = "FAILED,2"
	cannotOpen = "ERROR,100"
	notOurs    = "ERROR,101"
	aborted    = "ERROR,102"
	crashed    = "ERROR,200"
	tooLarge   = "ERROR,201"
)

const limitBytes = 50_000_000

var addedHeader = regexp.MustCompile(`^H[OP](CCL|CID|CLB|SIT|TZN)`)

func isProtected(line []byte) bool {
	if line[0] == 'L' {
		return bytes.HasPrefix(line, []byte("L"+maker))
	}
	return !addedHeader.Match(line)
}

func check(file, key []byte) (status, message string) {
	if !bytes.HasPrefix(file, []byte("A"+maker)) {
		return notOurs, "This is not an IGC file of " + maker
	}
	mac := hmac.New(sha256.New, key)
	var signature []byte
	for _, line := range bytes.FieldsFunc(file, func(c rune) bool { return c == '\r' || c == '\n' }) {
		switch {
		case !isProtected(line):
		case signature != nil:
			return failed, "Validation check failed: records follow the first G record"
		case line[0] == 'G':
			signature = line
		default:
			mac.Write(line)
			mac.Write([]byte("\r\n"))
		}
	}
	if signature == nil {
		return failed, "Validation check failed: the file has no G record"
	}
	if !hmac.Equal(signature, []byte(fmt.Sprintf("G%X", mac.Sum(nil)))) {
		return failed, "Validation check failed: the G record does not match the data"
	}
	return passed, "Validation check passed, data indicated as correct"
}

func run() (status, message string) {
	defer func() {
		if cause := recover(); cause != nil {
			status, message = crashed, fmt.Sprint(cause)
		}
	}()
	key, err := hex.DecodeString(keyHex)
	if err != nil || len(key) == 0 {
		return crashed, "This program was built without a key"
	}
	if len(os.Args) != 2 {
		return cannotOpen, "Usage: " + os.Args[0] + " FILE.igc"
	}
	opened, err := os.Open(os.Args[1])
	if err != nil {
		return cannotOpen, err.Error()
	}
	file, err := io.ReadAll(io.LimitReader(opened, limitBytes+1))
	if err != nil {
		return cannotOpen, err.Error()
	}
	if len(file) > limitBytes {
		return tooLarge, "The limit for an IGC file is 50 MB"
	}
	return check(file, key)
}

func main() {
	interrupts := make(chan os.Signal, 1)
	signal.Notify(interrupts, os.Interrupt)
	var status, message string
	done := make(chan bool)
	go func() {
		status, message = run()
		close(done)
	}()
	select {
	case <-done:
		report(status, message)
	case <-interrupts:
		report(aborted, "Aborted")
	}
}

// The server reads the last line. The exit status is for people's own scripts.
func report(status, message string) {
	fmt.Printf("%s\nIGCVALI:%s\n", message, status)
	if status != passed {
		os.Exit(1)
	}
}
