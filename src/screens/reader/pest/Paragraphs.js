import AppText from '../../../components/AppText';

const Paragraphs = ({ text }) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph, index) => (
      <AppText key={index} selectable>
        {paragraph}
      </AppText>
    ));

export default Paragraphs;
