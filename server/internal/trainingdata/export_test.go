package trainingdata

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestSplitOfARequestNeverChanges(t *testing.T) {
	group, split := assignGroup(uuid.Nil)

	assert.Equal(t, "374708fff7719dd5", group)
	assert.Equal(t, "train", split)
}

func TestAboutOneRequestInSevenIsHeldOut(t *testing.T) {
	splits := lo.Times(2000, func(index int) string {
		_, split := assignGroup(uuid.NewSHA1(uuid.Nil, fmt.Append(nil, index)))
		return split
	})

	assert.InDelta(t, 300, lo.Count(splits, "validation"), 50)
}
