package weather_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"galbe.fr/server/internal/weather"
)

const (
	header     = "department,date,condition,min_temperature,max_temperature,precipitation_probability\n"
	cleanFile  = header + "01,2027-02-01,hail,-1.5,6,80\n2A,2027-02-13,partly_cloudy,8,14.5,0\n"
	frenchFile = "Prévisions;;;;;\r\n;;;;;\r\ndepartment;date;condition;min_temperature;max_temperature;precipitation_probability\r\n" +
		"1;01/02/2027;Grêle;-1,5;6;80\u00a0%\r\n;;;;;\r\n2a;13/02/27;éclaircies;8;14,5;0\r\n"
)

var departments = []string{"01", "2A"}

func TestFileIsReadAsSpreadsheetsSaveIt(t *testing.T) {
	expected := []weather.Forecast{
		{Department: "01", Date: time.Date(2027, 2, 1, 0, 0, 0, 0, time.UTC), Condition: weather.Hail, MinTemperature: -1.5, MaxTemperature: 6, PrecipitationProbability: 80},
		{Department: "2A", Date: time.Date(2027, 2, 13, 0, 0, 0, 0, time.UTC), Condition: weather.PartlyCloudy, MinTemperature: 8, MaxTemperature: 14.5},
	}
	for name, content := range map[string]string{
		"clean":                cleanFile,
		"byte order mark":      "\ufeff" + cleanFile,
		"title with a quote":   "Forecast for 5\" of snow, by date\n\n" + cleanFile,
		"quoted decimal comma": strings.Replace(cleanFile, "-1.5", `"−1,5"`, 1),
		"carriage returns":     strings.ReplaceAll(cleanFile, "\n", "\r"),
		"French":               frenchFile,
		"Windows-1252":         lo.Must(charmap.Windows1252.NewEncoder().String(frenchFile)),
		"UTF-16 with tabs":     lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(frenchFile, ";", "\t"))),
		"reordered columns": "Date,Department,Condition,Precipitation probability,Min temperature,Max temperature,\n" +
			"1.2.2027,01,HAIL,80,-1.5,6,\n2027-02-13 00:00:00,2A,Partly cloudy,0,8,14.5 °C,\n",
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := weather.ParseFile([]byte(content), departments)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestRefusalNamesTheLineAndTheCause(t *testing.T) {
	for content, expected := range map[string]string{
		"":                                     "line 1: no header found",
		header:                                 "line 1: no forecast follows the header",
		"Title\ndepartment,date\n":             "line 2: the header lacks the columns: condition, min_temperature",
		"wind," + header:                       `line 1: column "wind" is unknown`,
		"date," + header:                       "line 1: column date is repeated",
		header + "20,2027-02-01,rain,1,6,80":   `line 2: department "20" is not`,
		header + "\n01,02/13/2027,rain,1,6,80": `line 3: date "02/13/2027" is not`,
		header + "01,2027-02-01,windy,1,6,80":  `line 2: condition "windy" is not`,
		header + "01,2027-02-01,rain,NaN,6,80": `line 2: min_temperature "NaN" is not`,
		header + "01,2027-02-01,rain,1,75,80":  `line 2: max_temperature "75" is not`,
		header + "01,2027-02-01,rain,7,6,80":   "line 2: min_temperature 7 exceeds max_temperature 6",
		header + "01,2027-02-01,rain,1,6,0.8":  `line 2: precipitation_probability "0.8" is not`,
		header + "01,2027-02-01,rain,1,6":      "line 2: precipitation_probability is empty",
		header + "01,2027-02-01,rain,1,5,6,80": "line 2: cell 7",
		cleanFile + "1,01/02/2027,rain,1,6,80": "line 4: department 01 on 2027-02-01 is already on line 2",
	} {
		_, err := weather.ParseFile([]byte(content), departments)

		assert.ErrorContains(t, err, expected)
	}
}

func TestMonthFirstDatesAreRefused(t *testing.T) {
	_, err := weather.ParseFile([]byte(header+"01,02/01/2027,rain,1,6,80\n01,02/02/2027,rain,1,6,80\n"), departments)

	assert.ErrorContains(t, err, "month first")
}
