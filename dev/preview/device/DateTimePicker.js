import moment from 'moment';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_STYLE = { padding: 12, fontSize: 20, textAlign: 'center' };

const DateTimePicker = ({ mode, value, maximumDate, onChange }) => {
  const changeValue = text => {
    const date =
      mode === 'date' ? text : moment(value).format(INPUT_FORMATS.date);
    const time =
      mode === 'time' ? text : moment(value).format(INPUT_FORMATS.time);
    onChange(moment(`${date}T${time}`).toDate());
  };
  return (
    <input
      type={mode}
      aria-label={mode}
      value={moment(value).format(INPUT_FORMATS[mode])}
      max={maximumDate && moment(maximumDate).format(INPUT_FORMATS[mode])}
      onChange={({ target }) => target.value && changeValue(target.value)}
      style={INPUT_STYLE}
    />
  );
};

export default DateTimePicker;
