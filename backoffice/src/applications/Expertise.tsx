import Section from '../components/Section';

const Expertise = ({areas}: {areas: string[]}) => (
  <Section title="Expertise">
    <ul className="row">
      {areas.map(area => (
        <li key={area} className="expertise">
          {area}
        </li>
      ))}
    </ul>
  </Section>
);

export default Expertise;
