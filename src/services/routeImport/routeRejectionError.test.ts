import { describeRejection } from './routeRejectionError';

it.each([
  [{ rejectionReason: 'no_valid_points', hasOnlyShapes: true, skippedRows: [] }, 'only tracks'],
  [{ rejectionReason: 'no_valid_points', hasOnlyShapes: false, skippedRows: [] }, 'no valid point'],
  [{ rejectionReason: 'too_many_points', pointCount: 2345, maxPointCount: 2000 }, /2,345 points.*at most 2,000/],
  [{ rejectionReason: 'file_too_large', sizeBytes: 25e6, maxSizeBytes: 20e6 }, '25 MB, and the limit is 20 MB'],
  [{ rejectionReason: 'inflated_size_too_large', sizeBytes: 61e6, maxSizeBytes: 50e6 }, /61 MB.*50 MB/],
  [{ rejectionReason: 'unsupported_crs', crs: 'EPSG:31467' }, 'EPSG:31467'],
  [{ rejectionReason: 'malformed_file', lineNumber: 12 }, 'line 12'],
  [{ rejectionReason: 'unsupported_workbook' }, 'save it as XLSX or CSV'],
  [{ rejectionReason: 'missing_shapefile_part', fileName: 'poles.dbf' }, 'lacks poles.dbf'],
  [{ rejectionReason: 'too_many_rows', maxCount: 100_000 }, '100,000 rows'],
])('names the cause of %j', (rejection, expectedText) => {
  expect(describeRejection(rejection)).toMatch(expectedText);
});
