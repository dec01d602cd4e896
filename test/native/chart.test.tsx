import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ChartDrawing } from '@/components/charts/ChartDrawing';

const point = (at, mean) => ({ at, mean, min: mean - 1, max: mean + 1 });

const plot = {
  runs: [
    [point(0, 60), point(1, 62)],
    [point(5, 70), point(6, 68)],
  ],
  x: { type: 'value', from: 0, to: 10, finestStep: 1, label: String },
  y: { label: (value) => `${value}°C` },
  describe: ({ mean }) => [`touched ${mean}`],
};

const drawn = () => JSON.stringify(screen.toJSON());

test("a chart draws through the phone's SVG views, and a touch shows its tooltip", () => {
  jest.useFakeTimers();
  render(<ChartDrawing plot={plot} width={300} height={200} />);
  expect(drawn()).toContain('70°C');
  const [line] = screen.root.findAll(({ props }) => Number(props.strokeWidth) === 1.5);
  expect(line.props.d.match(/M/g)).toHaveLength(plot.runs.length);

  const touch = { nativeEvent: { locationX: 160, locationY: 80 }, touchHistory: { touchBank: [] } };
  fireEvent(screen.getByTestId('pan-responder-handler'), 'responderGrant', touch);
  act(() => jest.advanceTimersByTime(500));
  expect(drawn()).toContain('touched 70');
});
