import { render, screen } from '@testing-library/react-native';
import { BarChart } from '../bar-chart';

test.each([
  [15, 4],
  [0, 0],
])('bars of %i and %i show their labels and values', (first, second) => {
  const bars = [
    { label: 'Dec', value: first, color: 'teal' },
    { label: 'Jan', value: second, color: 'teal' },
  ];

  render(<BarChart bars={bars} width={300} height={124} />);

  expect(screen.root).toHaveTextContent(`${first}Dec${second}Jan`, { exact: false });
});
