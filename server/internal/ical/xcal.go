package ical

import (
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"golang.org/x/net/html/charset"
)

// maxXMLTagCount bounds the memory of the element tree.
const maxXMLTagCount = 500_000

type xmlElement struct {
	XMLName  xml.Name
	Text     string       `xml:",chardata"`
	Children []xmlElement `xml:",any"`
}

// decodeXCal converts xCal as RFC 6321 section 4 describes, and merges its calendars into one.
func decodeXCal(body []byte) (*component, error) {
	if bytes.Count(body, []byte("<")) > maxXMLTagCount {
		return nil, fmt.Errorf("%w: over %d XML tags", ErrTooLarge, maxXMLTagCount)
	}
	decoder := xml.NewDecoder(bytes.NewReader(body))
	decoder.CharsetReader = charset.NewReaderLabel
	var document xmlElement
	if err := decoder.Decode(&document); err != nil {
		if syntaxError, ok := errors.AsType[*xml.SyntaxError](err); ok && strings.HasPrefix(syntaxError.Msg, "unexpected EOF") {
			return nil, fmt.Errorf("%w: %w", ErrTruncated, err)
		}
		return nil, fmt.Errorf("%w: %w", ErrNotCalendar, err)
	}
	root := convertXCalComponent("VCALENDAR", getXMLContents(document.Children, "VCALENDAR"))
	if len(root.properties) == 0 && len(root.children) == 0 {
		return nil, fmt.Errorf("%w: no vcalendar element with properties or components", ErrNotCalendar)
	}
	return root, nil
}

func (e xmlElement) getName() string {
	return strings.ToUpper(e.XMLName.Local)
}

// getXMLContents returns the children of those elements that are called name.
func getXMLContents(elements []xmlElement, name string) []xmlElement {
	var contents []xmlElement
	for _, element := range elements {
		if element.getName() == name {
			contents = append(contents, element.Children...)
		}
	}
	return contents
}

func convertXCalComponent(name string, contents []xmlElement) *component {
	converted := &component{name: name}
	for _, element := range getXMLContents(contents, "PROPERTIES") {
		converted.properties = append(converted.properties, convertXCalProperty(element))
	}
	for _, element := range getXMLContents(contents, "COMPONENTS") {
		converted.children = append(converted.children, convertXCalComponent(element.getName(), element.Children))
	}
	return converted
}

func convertXCalProperty(element xmlElement) property {
	var parameters strings.Builder
	for _, parameter := range getXMLContents(element.Children, "PARAMETERS") {
		parameters.WriteString(";" + parameter.getName() + `="` + joinXCalValues(parameter, ",") + `"`)
	}
	return property{name: element.getName(), parameters: parameters.String(), value: convertXCalValue(element)}
}

func convertXCalValue(element xmlElement) string {
	switch element.getName() {
	case "TEXT":
		return strings.ReplaceAll(strings.TrimSpace(element.Text), `\`, `\\`)
	case "RECUR":
		return convertXCalRule(element)
	case "PERIOD":
		return joinXCalValues(element, "/")
	case "GEO":
		return joinXCalValues(element, ";")
	default:
		return joinXCalValues(element, ",")
	}
}

// joinXCalValues returns the values inside element, or its text if it has no children.
func joinXCalValues(element xmlElement, separator string) string {
	if len(element.Children) == 0 {
		return strings.TrimSpace(element.Text)
	}
	var values []string
	for _, child := range element.Children {
		if child.getName() != "PARAMETERS" {
			values = append(values, convertXCalValue(child))
		}
	}
	return strings.Join(values, separator)
}

// convertXCalRule joins repeated elements, such as byday, into one list each.
func convertXCalRule(element xmlElement) string {
	valuesByName := map[string][]string{}
	for _, part := range element.Children {
		valuesByName[part.getName()] = append(valuesByName[part.getName()], strings.TrimSpace(part.Text))
	}
	parts := make([]string, 0, len(valuesByName))
	for _, name := range slices.Sorted(maps.Keys(valuesByName)) {
		parts = append(parts, name+"="+strings.Join(valuesByName[name], ","))
	}
	return strings.Join(parts, ";")
}
